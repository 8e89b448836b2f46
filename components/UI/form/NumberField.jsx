import { Platform } from "react-native";
import { plainNumber } from "../../../rules/numbers";
import TextField from "./TextField";

// A field for a number. iOS's decimal pad has no minus key.
const NumberField = ({ whole, value, ...props }) => {
  const signed = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  return (
    <TextField
      value={typeof value === "number" ? plainNumber(value) : value}
      keyboardType={whole ? "number-pad" : signed}
      autoCorrect={false}
      {...props}
    />
  );
};

export default NumberField;
