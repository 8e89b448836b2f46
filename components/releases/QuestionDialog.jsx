import { useState } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { useForm } from "../../hooks/useForm";
import { useWords } from "../../hooks/useWords";
import { groupedByKind } from "../../rules/concerns";
import { draftEdited } from "../../store/drafts";
import { draftKey } from "../../util/draftKeys";
import { describeChange } from "../../util/wording/changes";
import { questionWords } from "../../util/wording/questions";
import BulletList from "../UI/BulletList";
import RestoredNotice from "../UI/form/RestoredNotice";
import TextField from "../UI/form/TextField";
import { useDialogForm } from "../UI/form/useDialogForm";
import AppDialog from "../UI/overlay/AppDialog";
import ChangeList from "./ChangeList";
import ConcernList from "./ConcernList";
import { openReleasePage } from "./routes";

const STEPS_ONWARD = ["go", "startDeploy", "markDeployed", "close"];

// A question from the rules, with all that it names, and a reason where one is needed.
const QuestionDialog = ({ releaseId, question, draft, onAnswer, close }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const device = useDevice();
  const { concerns = [], changes = [], causes = [], names, decider, ...asks } = question.detail;
  const [offered] = useState({ decider });
  const form = useForm(offered, draft);
  const answer = (values, formKeys) => onAnswer({ ...values, confirmed: true }, formKeys);
  const { save, cancel } = useDialogForm(form, answer, close);
  const { confirmLabel: label, ...words } = questionWords(t, question);

  // The typed reason moves into the draft of the rollback's form.
  const rollBackInstead = () => {
    const { reason: value } = form.values;
    const key = draftKey("release", releaseId, "rollback");
    const start = { rolledBackAt: device.now() };
    if (value) dispatch(draftEdited({ key, start, field: "reason", value }));
    form.discard();
    close(false);
    openReleasePage(releaseId, "rollback");
  };

  const look = STEPS_ONWARD.includes(question.code) ? "primary" : "danger";
  const buttons = asks.unasked
    ? [
        { label, look: "outlined", onPress: save },
        { label: t("question.keepOpen"), onPress: cancel },
      ]
    : [
        { label: t("common.cancel"), look: "outlined", onPress: cancel },
        asks.offersRollback && {
          label: t("move.rollBack"),
          look: "caution",
          onPress: rollBackInstead,
        },
        { label, look, onPress: save },
      ];
  const reasonField = (
    <>
      <RestoredNotice form={form} />
      <TextField {...form.field("reason")} required multiline />
    </>
  );
  // A small screen shows only the first of several kinds, so the title says how many there are.
  const total = groupedByKind(concerns).length > 1 && concerns.length;
  return (
    <AppDialog
      {...words}
      badge={total && t("question.concerns", { total })}
      buttons={buttons}
      onDismiss={cancel}
      field={asks.needsReason && reasonField}
    >
      {asks.recordsNoGo && <TextField {...form.field("decider")} />}
      <BulletList lines={names ?? causes.flatMap(({ subject }) => subject ?? [])} />
      <ConcernList concerns={concerns} />
      <ChangeList
        changes={changes.map((change) => describeChange(t, change, { showNone: true }))}
      />
    </AppDialog>
  );
};

export default QuestionDialog;
