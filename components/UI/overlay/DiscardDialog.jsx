import { useWords } from "../../../hooks/useWords";
import BulletList from "../BulletList";
import DangerDialog from "./DangerDialog";

// Asks before typed text is thrown away, and names what is `unfinished` inside an editor.
const DiscardDialog = ({ unfinished, onlyUnfinished, close }) => {
  const t = useWords();
  return (
    <DangerDialog
      title={t(onlyUnfinished ? "discard.unfinishedTitle" : "discard.title")}
      text={!onlyUnfinished && t("discard.text")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      close={close}
    >
      <BulletList lines={unfinished.map(([kind]) => t(`draft.unfinished.${kind}`))} />
    </DangerDialog>
  );
};

export default DiscardDialog;
