import { useTranslation } from "react-i18next";
import { findingText } from "../../util/wording";
import BulletList from "../UI/BulletList";

// Warnings, closing issues or the causes of an outdated Go, worded by the locale group `of`.
const Findings = ({ of, findings }) => {
  const { t } = useTranslation();
  if (findings.length === 0) return null;
  return <BulletList lines={findings.map((finding) => findingText(t, of, finding))} />;
};

export default Findings;
