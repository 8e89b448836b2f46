import { useWords } from "../../../hooks/useWords";
import { dotted } from "../../../util/wording/values";
import DraftNotice from "./DraftNotice";
import { useDiscardGuard } from "./useDiscardGuard";

// Says that a form opened with what was typed earlier, and which fields gave way to the record.
const RestoredNotice = ({ form, style }) => {
  const t = useWords();
  const { mayDropUnfinished } = useDiscardGuard(form);
  if (!form.restored?.fromDisk) return null;

  const subject = dotted(...form.restored.gaveWay.map((field) => t(`field.${field}`)));
  const discard = async () => {
    if (await mayDropUnfinished()) form.reset();
  };
  return (
    <DraftNotice
      lines={[t("draft.restored"), ...(subject ? [t("draft.gaveWay", { subject })] : [])]}
      label={t("draft.discard")}
      onPress={discard}
      style={style}
    />
  );
};

export default RestoredNotice;
