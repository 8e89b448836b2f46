import { Platform } from "react-native";
import TextField from "./TextField";

// A field for a number. iOS's decimal pad has no minus key.
const NumberField = ({ whole, ...props }) => {
  const signed = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  return <TextField keyboardType={whole ? "number-pad" : signed} autoCorrect={false} {...props} />;
};

export default NumberField;
