import { useMemo } from "react";
import { View } from "react-native";
import { foldForSearch, shorten } from "../../../rules/text";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import TextField from "../../UI/form/TextField";

const MOST_SUGGESTIONS = 3;
const LABEL_LENGTH = 40;

// A text field that offers the values already `used`, the most recent first.
const SuggestingField = ({ used, ...field }) => {
  const folded = useMemo(() => (used ?? []).map((value) => [value, foldForSearch(value)]), [used]);
  const typed = foldForSearch(field.value ?? "");
  const offers = used?.includes(field.value)
    ? []
    : folded.filter(([, text]) => text.includes(typed));
  return (
    <View>
      <TextField {...field} />
      <PillRow>
        {offers.slice(0, MOST_SUGGESTIONS).map(([value]) => (
          <Pill
            key={value}
            label={shorten(value, LABEL_LENGTH)}
            onPress={() => field.onChange(value)}
          />
        ))}
      </PillRow>
    </View>
  );
};

export default SuggestingField;
