import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Plus, Trash } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, radius, space } from "../../../constants/tokens";
import IconAction from "../../UI/IconAction";
import LabelledField from "../../UI/form/LabelledField";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import TextField from "../../UI/form/TextField";

const OFFERED_LABELS = ["changeType", "downtime", "databaseChange"];

// The user's own label and value rows.
const CustomFields = ({ form }) => {
  const { t } = useTranslation();
  const rows = form.values.customFields;
  const setRows = (next) => form.set("customFields", next);
  const add = (label) => setRows([...rows, { label, value: "" }]);
  const offers = OFFERED_LABELS.map((key) => t(`form.offered.${key}`)).filter(
    (label) => !rows.some((row) => row.label === label),
  );

  const cell = (index, part) => ({
    label: `${t(`field.${part}`)} ${index + 1}`,
    value: rows[index][part],
    onChange: (text) =>
      setRows(rows.map((row, at) => (at === index ? { ...row, [part]: text } : row))),
    ...form.errorProps(`customFields.${index}.${part}`),
  });
  return (
    <LabelledField label={t("form.ownFields")}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <View style={[layout.fill, layout.stack]}>
            <TextField {...cell(index, "label")} />
            <TextField {...cell(index, "value")} />
          </View>
          <IconAction
            icon={Trash}
            label={t("form.removeField", { place: index + 1 })}
            onPress={() => setRows(rows.filter((other) => other !== row))}
          />
        </View>
      ))}
      <PillRow>
        {offers.map((label) => (
          <Pill key={label} icon={Plus} label={label} onPress={() => add(label)} />
        ))}
        <Pill icon={Plus} label={t("form.otherField")} onPress={() => add("")} />
      </PillRow>
    </LabelledField>
  );
};

export default CustomFields;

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
