import { useTranslation } from "react-i18next";
import { useForm } from "../../hooks/useForm";
import AppDialog from "../UI/overlay/AppDialog";
import { useCancel } from "../UI/form/useCancel";
import TextField from "../UI/form/TextField";
import ChangeList from "./ChangeList";
import Findings from "./Findings";

const LOOKS = {
  goWithWarnings: "go",
  deployWithChanges: "primary",
  closeRelease: "primary",
  backToPrep: "primary",
};

// A question from the rules, with all that it names, and a reason where one is needed.
const QuestionDialog = ({ question: { code, detail }, onAnswer, close }) => {
  const { t } = useTranslation();
  const form = useForm({ reason: "" });
  const { subject, warnings = [], issues = [], changes = [], needsReason } = detail;

  const confirm = () =>
    form.submit(async ({ reason }) => close(await onAnswer({ confirmed: true, reason })));
  const cancel = useCancel(form, close);

  const wording = code === "closeRelease" && needsReason ? "textWithIssues" : "text";
  return (
    <AppDialog
      title={t(`question.${code}.title`)}
      text={t(`question.${code}.${wording}`, { subject })}
      confirm={{
        label: t(`question.${code}.confirm`),
        look: LOOKS[code] ?? "danger",
        onPress: confirm,
      }}
      onCancel={cancel}
      field={needsReason && <TextField {...form.field("reason")} required multiline />}
    >
      <Findings of="warning" findings={warnings} />
      <Findings of="issue" findings={issues} />
      <ChangeList changes={changes} />
    </AppDialog>
  );
};

export default QuestionDialog;
