import { useTranslation } from "react-i18next";
import { findingText } from "../../util/wording";
import Bullets from "../UI/Bullets";

// Warnings, closing issues or the causes of an outdated Go, worded by the locale group `of`.
const Findings = ({ of, findings }) => {
  const { t } = useTranslation();
  if (findings.length === 0) return null;
  return <Bullets lines={findings.map((finding) => findingText(t, of, finding))} />;
};

export default Findings;
