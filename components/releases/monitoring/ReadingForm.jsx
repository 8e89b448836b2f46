import { layout } from "../../../constants/layout";
import { useNow } from "../../../hooks/useNow";
import { useWords } from "../../../hooks/useWords";
import { thresholdText } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import DateTimeField from "../../UI/form/DateTimeField";
import FormPage from "../../UI/form/FormPage";
import NumberField from "../../UI/form/NumberField";
import TextField from "../../UI/form/TextField";
import { useActionForm } from "../useActionForm";

// Enters one reading of a metric, taken now unless the user says otherwise.
const ReadingForm = ({ record, row: metric }) => {
  const t = useWords();
  const page = useActionForm(record, {
    action: { type: "addReading", metricId: metric.id },
    draft: ["metrics", metric.id, "reading"],
    offered: { recordedAt: useNow() },
  });
  const { form } = page;
  return (
    <FormPage title={t("monitoring.addReading")} {...page}>
      <Card style={layout.fields}>
        <AppText variant="title">{metric.name}</AppText>
        <NumberField {...form.field("value")} hint={thresholdText(t, metric)} required autoFocus />
        <DateTimeField {...form.field("recordedAt")} />
        <TextField {...form.field("note")} multiline />
      </Card>
    </FormPage>
  );
};

export default ReadingForm;
