import { Plus } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import AppButton from "../../UI/AppButton";
import CardSlice from "../../UI/CardSlice";
import Disclosure from "../../UI/Disclosure";
import { openReleasePage } from "../routes";

// The end of a metric's card. `total` is given when it has more readings than show at first.
const MetricFoot = ({ metric, open, total, readOnly, onUnfold }) => {
  const t = useWords();
  const label = open ? t("common.showFewer") : t("common.showAll", { total });
  return (
    <CardSlice closes style={layout.slice}>
      {total && <Disclosure label={label} open={open} onToggle={() => onUnfold(metric.id)} />}
      {!readOnly && (
        <AppButton
          look="plain"
          icon={Plus}
          label={t("monitoring.addReading")}
          accessibilityHint={metric.name}
          onPress={() => openReleasePage(metric.releaseId, `reading/${metric.id}`)}
        />
      )}
    </CardSlice>
  );
};

export default MetricFoot;
