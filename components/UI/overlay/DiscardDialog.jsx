import { useWords } from "../../../hooks/useWords";
import DangerDialog from "./DangerDialog";

// Asks before typed text is thrown away.
const DiscardDialog = ({ close }) => {
  const t = useWords();
  return (
    <DangerDialog
      title={t("discard.title")}
      text={t("discard.text")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      close={close}
    />
  );
};

export default DiscardDialog;
