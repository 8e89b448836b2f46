import { useState } from "react";
import { useTranslation } from "react-i18next";
import { layout } from "../../../constants/layout";
import { useForm } from "../../../hooks/useForm";
import { thresholdText } from "../../../util/wording";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import DateTimeField from "../../UI/form/DateTimeField";
import FormOverlay from "../../UI/form/FormOverlay";
import NumberField from "../../UI/form/NumberField";
import TextField from "../../UI/form/TextField";

// Enters one reading of a metric, taken now unless the user says otherwise.
const ReadingForm = ({ metric, ...overlay }) => {
  const { t } = useTranslation();
  const [recordedAt] = useState(() => new Date().toISOString());
  const form = useForm({ value: "", recordedAt, note: "" });
  return (
    <FormOverlay title={t("monitoring.addReading")} form={form} {...overlay}>
      <Card style={layout.fields}>
        <AppText variant="title">{metric.name}</AppText>
        <NumberField {...form.field("value")} hint={thresholdText(t, metric)} required autoFocus />
        <DateTimeField {...form.field("recordedAt")} />
        <TextField {...form.field("note")} multiline />
      </Card>
    </FormOverlay>
  );
};

export default ReadingForm;
