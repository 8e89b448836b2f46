import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { thresholdText } from "../../../util/wording/values";
import CardSlice from "../../UI/CardSlice";
import CardTitle from "../../UI/CardTitle";
import { openReleasePage } from "../routes";

// The top of a metric's card: its name, its threshold and its menu.
const MetricHead = ({ metric, perform, readOnly }) => {
  const t = useWords();
  const { id, releaseId } = metric;
  return (
    <CardSlice opens style={layout.slice}>
      <CardTitle
        title={metric.name}
        caption={thresholdText(t, metric)}
        readOnly={readOnly}
        onEdit={() => openReleasePage(releaseId, `metric?row=${id}`)}
        onDelete={() => perform({ type: "deleteMetric", id })}
      />
    </CardSlice>
  );
};

export default MetricHead;
