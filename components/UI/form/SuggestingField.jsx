import { memo, useMemo } from "react";
import { View } from "react-native";
import { foldForSearch } from "../../../rules/search";
import { shorten } from "../../../rules/text";
import Pill from "../Pill";
import PillRow from "../PillRow";
import TextField from "./TextField";

const LABEL_LENGTH = 40;

// A text field that offers the values already `used`, narrowed by what is typed.
const SuggestingField = ({ used, most = 3, ...field }) => {
  const folded = useMemo(() => (used ?? []).map((value) => [value, foldForSearch(value)]), [used]);
  const typed = foldForSearch(field.value ?? "");
  const offers = used?.includes(field.value)
    ? []
    : folded.filter(([, text]) => text.includes(typed));
  return (
    <View>
      <TextField {...field} />
      <PillRow>
        {offers.slice(0, most).map(([value]) => (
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

export default memo(SuggestingField);
