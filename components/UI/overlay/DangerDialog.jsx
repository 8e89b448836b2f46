import { useWords } from "../../../hooks/useWords";
import AppDialog from "./AppDialog";

// Confirms something that cannot be undone. Closes with true when confirmed.
const DangerDialog = ({ confirmLabel, cancelLabel, close, ...dialog }) => {
  const t = useWords();
  const cancel = () => close(false);
  const buttons = [
    { label: cancelLabel ?? t("common.cancel"), look: "outlined", onPress: cancel },
    { label: confirmLabel, look: "danger", onPress: () => close(true) },
  ];
  return <AppDialog buttons={buttons} onDismiss={cancel} {...dialog} />;
};

export default DangerDialog;
