import { useTranslation } from "react-i18next";
import { layout } from "../../../constants/layout";
import { useForm } from "../../../hooks/useForm";
import { DIRECTIONS } from "../../../rules/values";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";
import FormOverlay from "../../UI/form/FormOverlay";
import NumberField from "../../UI/form/NumberField";
import TextField from "../../UI/form/TextField";

const NEW_METRIC = { name: "", unit: "", threshold: "", direction: null };

// Adds or edits a metric.
const MetricForm = ({ metric, ...overlay }) => {
  const { t } = useTranslation();
  const form = useForm(metric ?? NEW_METRIC);
  const title = t(metric ? "monitoring.editMetric" : "monitoring.add.metrics");
  return (
    <FormOverlay title={title} form={form} {...overlay}>
      <Card style={layout.fields}>
        <TextField {...form.field("name")} required autoFocus={!metric} />
        <TextField {...form.field("unit")} autoCapitalize="none" autoCorrect={false} />
        <NumberField {...form.field("threshold")} hint={t("monitoring.thresholdHint")} />
        <ChoiceField {...form.field("direction")} of="direction" options={DIRECTIONS} />
      </Card>
    </FormOverlay>
  );
};

export default MetricForm;
