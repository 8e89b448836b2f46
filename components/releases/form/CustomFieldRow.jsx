import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Trash } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import TextField from "../../UI/form/TextField";
import IconAction from "../../UI/IconAction";

// One of the user's own fields. `onChange` takes a function of all the rows.
const CustomFieldRow = ({ row, index, onChange, errorProps }) => {
  const t = useWords();
  const cell = (part) => ({
    label: `${t(`field.${part}`)} ${index + 1}`,
    value: row[part],
    onChange: (text) =>
      onChange((rows) => rows.map((one, at) => (at === index ? { ...one, [part]: text } : one))),
    ...errorProps(`customFields.${index}.${part}`),
  });
  return (
    <View style={styles.row}>
      <View style={[layout.fill, layout.stack]}>
        <TextField {...cell("label")} />
        <TextField {...cell("value")} wraps />
      </View>
      <IconAction
        icon={Trash}
        label={t("form.removeField", { place: index + 1 })}
        onPress={() => onChange((rows) => rows.filter((one, at) => at !== index))}
      />
    </View>
  );
};

export default memo(CustomFieldRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: space.xs,
    paddingLeft: space.md,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
});
