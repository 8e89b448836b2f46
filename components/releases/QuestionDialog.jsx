import { useDispatch } from "react-redux";
import { useForm } from "../../hooks/useForm";
import { useWords } from "../../hooks/useWords";
import { draftEdited } from "../../store/drafts";
import { draftKey } from "../../util/draftKeys";
import { formatTime } from "../../util/time";
import { describeChange } from "../../util/wording/changes";
import BulletList from "../UI/BulletList";
import RestoredNotice from "../UI/form/RestoredNotice";
import TextField from "../UI/form/TextField";
import { useDialogForm } from "../UI/form/useDialogForm";
import AppDialog from "../UI/overlay/AppDialog";
import ChangeList from "./ChangeList";
import ConcernList from "./ConcernList";
import { openReleasePage } from "./routes";

const LOOKS = { go: "primary", startDeploy: "primary", markDeployed: "primary", close: "primary" };
const BLANK = {};

const wordingOf = (t, { code, detail }) => {
  const { subject, count, total, outcome, at, causes, renewable } = detail;
  const values = {
    subject,
    count,
    total,
    outcome: outcome && t(`outcome.${outcome}`),
    time: at && formatTime(t, at),
  };
  const key = causes ? `question.${code}.${causes[0].kind}` : `question.${code}`;
  return {
    title: t(`${key}.title`, values),
    text: t(`question.${code}.${causes && !renewable ? "finalText" : "text"}`, values),
    label: t(`${key}.confirm`, values),
  };
};

// A question from the rules, with all that it names, and a reason where one is needed.
const QuestionDialog = ({ releaseId, question, draft, onAnswer, close }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const form = useForm(BLANK, draft);
  const answer = ({ reason }, formKeys) => onAnswer({ confirmed: true, reason }, formKeys);
  const { save, cancel } = useDialogForm(form, answer, close);
  const { concerns = [], changes = [], causes = [], names, ...asks } = question.detail;
  const { label, ...wording } = wordingOf(t, question);

  // The typed reason moves into the draft of the rollback's form.
  const rollBackInstead = () => {
    const { reason: value } = form.values;
    const key = draftKey("release", releaseId, "rollback");
    if (value) dispatch(draftEdited({ key, field: "reason", value }));
    form.discard();
    close(false);
    openReleasePage(releaseId, "rollback");
  };

  const reasonField = (
    <>
      <RestoredNotice form={form} />
      <TextField {...form.field("reason")} required multiline />
    </>
  );
  const rollBack = { label: t("move.rollBack"), look: "caution", onPress: rollBackInstead };
  return (
    <AppDialog
      {...wording}
      confirm={{ label, look: LOOKS[question.code] ?? "danger", onPress: save }}
      alternative={asks.offersRollback && rollBack}
      onCancel={cancel}
      field={asks.needsReason && reasonField}
    >
      <BulletList lines={names ?? causes.flatMap(({ subject }) => subject ?? [])} />
      <ConcernList concerns={concerns} />
      <ChangeList
        changes={changes.map((change) => describeChange(t, change, { showNone: true }))}
      />
    </AppDialog>
  );
};

export default QuestionDialog;
