import { Scale } from "../../constants/icons";
import { useTap } from "../../hooks/useTap";
import { useWords } from "../../hooks/useWords";
import Pill from "../UI/Pill";
import { openReleasePage } from "./routes";

// Opens a decision as it stood.
const PastDecisionLink = ({ releaseId, decisionId }) => {
  const t = useWords();
  const open = useTap(() => openReleasePage(releaseId, `decision/${decisionId}`));
  return <Pill icon={Scale} label={t("past.open")} onPress={open} />;
};

export default PastDecisionLink;
