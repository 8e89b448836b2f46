import { useTranslation } from "react-i18next";
import { describeChange } from "../../util/wording";
import AppText from "../UI/AppText";

// What changed, old beside new. A value that had no old one stands alone, unless `arrows` is set.
const ChangeList = ({ changes, arrows = true }) => {
  const { t } = useTranslation();
  return changes.map((change, index) => {
    const { label, from, to } = describeChange(t, change);
    const old = from ?? (arrows ? t("common.none") : null);
    return (
      <AppText key={index} variant="secondary" muted selectable>
        {`${label}: ${old === null ? "" : `${old} → `}`}
        <AppText variant="label">{to ?? t("common.none")}</AppText>
      </AppText>
    );
  });
};

export default ChangeList;
