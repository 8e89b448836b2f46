import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import Card from "../../UI/Card";
import Disclosure from "../../UI/Disclosure";
import NumberField from "../../UI/form/NumberField";
import TextField from "../../UI/form/TextField";
import CustomFields from "./CustomFields";

const FIELDS = [
  "changeSummary",
  "approver",
  "onCall",
  "expectedDurationMin",
  "rollbackPlan",
  "links",
  "customFields",
];

// The optional fields. They start open if any is filled, and open to show an error.
const MoreDetails = ({ form }) => {
  const t = useWords();
  const [open, setOpen] = useState(() => FIELDS.some((name) => String(form.values[name] ?? "")));
  if (!open && Object.keys(form.errors).some((path) => FIELDS.includes(path.split(".")[0]))) {
    setOpen(true);
  }
  return (
    <Card style={styles.card}>
      <Disclosure label={t("form.moreDetails")} open={open} onToggle={() => setOpen(!open)} />
      {open && (
        <View style={[layout.fields, styles.fields]}>
          <TextField {...form.field("changeSummary")} multiline />
          <TextField {...form.field("approver")} />
          <TextField {...form.field("onCall")} />
          <NumberField
            {...form.field("expectedDurationMin")}
            label={t("form.durationLabel")}
            whole
          />
          <TextField {...form.field("rollbackPlan")} multiline />
          <TextField {...form.field("links")} multiline verbatim />
          <CustomFields {...form.field("customFields")} errorProps={form.errorProps} />
        </View>
      )}
    </Card>
  );
};

export default MoreDetails;

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  fields: { paddingBottom: space.lg },
});
