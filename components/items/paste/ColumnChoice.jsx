import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { shorten } from "../../../rules/text";
import ChoiceField from "../../UI/form/ChoiceField";

const NAME_LENGTH = 24;

// Which column of a table gives the titles.
const ColumnChoice = ({ at, column, columns, onMark }) => {
  const t = useWords();
  return (
    <View style={styles.inset}>
      <ChoiceField
        label={t("paste.titleColumn")}
        value={column}
        options={[...columns.keys()]}
        labelOf={(index) => shorten(columns.get(index), NAME_LENGTH)}
        onChange={(index) => onMark([at], { column: index })}
      />
    </View>
  );
};

export default ColumnChoice;

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
