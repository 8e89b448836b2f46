import { useDispatch } from "react-redux";
import { Copy } from "../../constants/icons";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import Pill from "../UI/Pill";

// Runs the thunk `copy`, which puts a few lines for a chat on the clipboard.
const CopySummary = ({ copy }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const { announce, report } = useFeedback();
  const run = async () => {
    if (await report(() => dispatch(copy))) announce("toast.summaryCopied");
  };
  return <Pill icon={Copy} label={t("decision.copySummary")} onPress={run} />;
};

export default CopySummary;
