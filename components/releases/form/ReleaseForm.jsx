import { useState } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../../../hooks/useDevice";
import { useFeedback } from "../../../hooks/useFeedback";
import { useForm } from "../../../hooks/useForm";
import { useList } from "../../../hooks/useList";
import { useWords } from "../../../hooks/useWords";
import { pick } from "../../../rules/collections";
import { copiedFields, offeredBlockers } from "../../../rules/copies";
import { releaseFields } from "../../../rules/records";
import { isComplete } from "../../../rules/stages";
import { PHASES } from "../../../rules/values";
import { addRelease, changeRelease } from "../../../store/releases";
import { draftKey } from "../../../util/draftKeys";
import { nextFullHour } from "../../../util/time";
import Card from "../../UI/Card";
import FormPage from "../../UI/form/FormPage";
import TextField from "../../UI/form/TextField";
import { releasePath } from "../routes";
import BlockerOffers from "./BlockerOffers";
import MainFields from "./MainFields";
import MoreDetails from "./MoreDetails";
import TemplateChoices from "./TemplateChoices";

const NO_TEMPLATES = [];

const editableFields = (record) =>
  pick(record.release, isComplete(record) ? ["notes"] : Object.keys(releaseFields));

const newFields = (source, now) => ({
  risk: "medium",
  customFields: [],
  ...(source && copiedFields(source)),
  scheduledAt: nextFullHour(now),
  declined: [],
});

const draftOf = (edited, source) => {
  const id = (edited ?? source)?.release.id;
  return id ? draftKey("release", id, edited ? "edit" : "copy") : draftKey("newRelease");
};

// One form for a new release, for editing `edited`, and for a copy of `source`.
const ReleaseForm = ({ edited, source }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const { announce } = useFeedback();
  const { now, newId } = useDevice();
  const [id] = useState(() => edited?.release.id ?? newId());
  const [offered] = useState(() => (edited ? editableFields(edited) : newFields(source, now())));
  const form = useForm(offered, draftOf(edited, source), { editing: !!edited });
  const { rows: templates = NO_TEMPLATES } = useList("templates");
  // A draft can name a template that has since gone, or changed its phase.
  const chosenFor = (phase) =>
    templates.find((one) => one.id === form.values[phase] && one.phase === phase)?.id ?? null;

  const save = ({ declined, ...fields }, formKeys) => {
    if (edited) return dispatch(changeRelease(id, { type: "editDetails", fields }, formKeys));
    const templateIds = PHASES.map(chosenFor).filter(Boolean);
    return dispatch(addRelease({ id, fields, source, templateIds, declined }, formKeys));
  };

  return (
    <FormPage
      title={t(edited ? "release.edit" : source ? "release.duplicate" : "release.new")}
      form={form}
      parent={edited && releasePath(id)}
      next={!edited && releasePath(id)}
      onSave={save}
      onSaved={() => announce("toast.releaseSaved")}
    >
      {edited && isComplete(edited) ? (
        <Card>
          <TextField {...form.field("notes")} hint={t("refusal.readOnly")} multiline />
        </Card>
      ) : (
        <>
          <MainFields form={form} sourceTime={source?.release.scheduledAt}>
            {source && <BlockerOffers form={form} blockers={offeredBlockers(source)} />}
            {!source && !edited && (
              <TemplateChoices
                rows={templates}
                pre={chosenFor("pre")}
                post={chosenFor("post")}
                onChoose={form.set}
              />
            )}
          </MainFields>
          <MoreDetails form={form} />
        </>
      )}
    </FormPage>
  );
};

export default ReleaseForm;
