import { useTranslation } from "react-i18next";
import { toneOf } from "../../constants/tokens";
import Badge from "./Badge";

// The chip for a stage, risk, level, status or outcome.
const ValueBadge = ({ of, value, ...props }) => {
  const { t } = useTranslation();
  const label = t(`${of === "risk" ? "riskChip" : of}.${value}`);
  return <Badge label={label} tone={toneOf[of][value]} {...props} />;
};

export default ValueBadge;
