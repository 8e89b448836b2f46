import { useForm } from "../../../hooks/useForm";
import { useWords } from "../../../hooks/useWords";
import RestoredNotice from "../../UI/form/RestoredNotice";
import SuggestingField from "../../UI/form/SuggestingField";
import { useDialogForm } from "../../UI/form/useDialogForm";
import AppDialog from "../../UI/overlay/AppDialog";

const BLANK = { section: "" };

// Asks which section the selected items belong to.
const SectionDialog = ({ labels, draft, onSave, close }) => {
  const t = useWords();
  const form = useForm(BLANK, draft);
  const { save, cancel } = useDialogForm(form, onSave, close);
  const label = t("organize.setSection");
  const buttons = [
    { label: t("common.cancel"), look: "outlined", onPress: cancel },
    { label, onPress: save },
  ];
  return (
    <AppDialog title={label} buttons={buttons} onDismiss={cancel}>
      <RestoredNotice form={form} />
      <SuggestingField
        {...form.field("section")}
        hint={t("organize.sectionHint")}
        used={labels}
        most={8}
      />
    </AppDialog>
  );
};

export default SectionDialog;
