import { useTranslation } from "react-i18next";
import { Plus } from "../../../constants/icons";
import { useAsk } from "../../../hooks/useAsk";
import { thresholdText } from "../../../util/wording";
import AppButton from "../../UI/AppButton";
import ShowMore from "../../UI/ShowMore";
import Card from "../../UI/Card";
import CardTitle from "../../UI/CardTitle";
import MetricForm from "./MetricForm";
import ReadingForm from "./ReadingForm";
import ReadingRow from "./ReadingRow";

// One metric and its readings, newest first.
const MetricCard = ({ metric, readings, perform, readOnly }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const { id } = metric;
  const open = (Form, action) => () =>
    ask(Form, { metric, onSave: (fields) => perform({ ...action, fields }) });
  const row = (reading) => (
    <ReadingRow
      key={reading.id}
      metric={metric}
      reading={reading}
      onDelete={!readOnly && (() => perform({ type: "deleteReading", id: reading.id }))}
    />
  );
  return (
    <Card>
      <CardTitle
        title={metric.name}
        caption={thresholdText(t, metric)}
        readOnly={readOnly}
        onEdit={open(MetricForm, { type: "saveMetric", id })}
        onDelete={() => perform({ type: "deleteMetric", id })}
      />
      <ShowMore rows={readings}>{(rows) => rows.map(row)}</ShowMore>
      {!readOnly && (
        <AppButton
          look="plain"
          icon={Plus}
          label={t("monitoring.addReading")}
          aria-label={`${t("monitoring.addReading")}: ${metric.name}`}
          onPress={open(ReadingForm, { type: "addReading", metricId: id })}
        />
      )}
    </Card>
  );
};

export default MetricCard;
