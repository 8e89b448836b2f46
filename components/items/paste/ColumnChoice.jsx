import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { shorten } from "../../../rules/text";
import ChoiceField from "../../UI/form/ChoiceField";

const NAME_LENGTH = 24;

// Which column of a table gives the titles.
const ColumnChoice = ({ table: { at, column, choices }, onMark }) => {
  const t = useWords();
  return (
    <View style={styles.inset}>
      <ChoiceField
        label={t("paste.titleColumn")}
        value={column}
        options={[...choices.keys()]}
        labelOf={(index) => shorten(choices.get(index), NAME_LENGTH)}
        onChange={(index) => onMark([at], { column: index })}
      />
    </View>
  );
};

export default ColumnChoice;

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
