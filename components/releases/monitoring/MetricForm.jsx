import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { pick } from "../../../rules/collections";
import { metricFields } from "../../../rules/records";
import { DIRECTIONS } from "../../../rules/values";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";
import FormPage from "../../UI/form/FormPage";
import NumberField from "../../UI/form/NumberField";
import TextField from "../../UI/form/TextField";
import { useActionForm } from "../useActionForm";

// Adds a metric, or edits the metric `row`.
const MetricForm = ({ record, row }) => {
  const t = useWords();
  const page = useActionForm(record, {
    action: { type: "saveMetric", id: row?.id },
    draft: row ? ["metrics", row.id, "edit"] : ["newMetric"],
    offered: row ? pick(row, Object.keys(metricFields)) : {},
    editing: !!row,
  });
  const { form } = page;
  return (
    <FormPage title={t(row ? "monitoring.editMetric" : "monitoring.add.metrics")} {...page}>
      <Card style={layout.fields}>
        <TextField {...form.field("name")} required autoFocus={!row} />
        <TextField {...form.field("unit")} verbatim />
        <NumberField {...form.field("threshold")} hint={t("monitoring.thresholdHint")} />
        <ChoiceField {...form.field("direction")} of="direction" options={DIRECTIONS} />
      </Card>
    </FormPage>
  );
};

export default MetricForm;
