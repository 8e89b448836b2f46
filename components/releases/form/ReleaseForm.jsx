import { useState } from "react";
import { useDispatch } from "react-redux";
import { useFeedback } from "../../../hooks/useFeedback";
import { useForm } from "../../../hooks/useForm";
import { useWords } from "../../../hooks/useWords";
import { copiedFields, offeredBlockers } from "../../../rules/copies";
import { isComplete } from "../../../rules/stages";
import { makeId } from "../../../store";
import { draftKey } from "../../../store/drafts";
import { addRelease, changeRelease } from "../../../store/releases";
import { nextFullHour } from "../../../util/time";
import Card from "../../UI/Card";
import FormPage from "../../UI/form/FormPage";
import TextField from "../../UI/form/TextField";
import { releasePath } from "../routes";
import BlockerOffers from "./BlockerOffers";
import MainFields from "./MainFields";
import MoreDetails from "./MoreDetails";
import TemplateChoices from "./TemplateChoices";

const startingValues = (edited, source) =>
  edited?.release ?? {
    risk: "medium",
    customFields: [],
    ...(source && copiedFields(source)),
    scheduledAt: nextFullHour(Date.now()),
    declined: [],
  };

const draftOf = (edited, source) => {
  const id = (edited ?? source)?.release.id;
  return id ? draftKey("release", id, edited ? "edit" : "copy") : draftKey("newRelease");
};

// One form for a new release, for editing `edited`, and for a copy of `source`.
const ReleaseForm = ({ edited, source }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const { announce } = useFeedback();
  const [id] = useState(() => edited?.release.id ?? dispatch(makeId()));
  const [initial] = useState(() => startingValues(edited, source));
  const form = useForm(initial, draftOf(edited, source));

  const save = ({ pre, post, declined, ...fields }, edits) => {
    if (edited) return dispatch(changeRelease(id, { type: "editDetails", fields: edits }));
    const templateIds = [pre, post].filter(Boolean);
    return dispatch(addRelease({ id, fields, source, templateIds, declined }));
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
              <TemplateChoices pre={form.values.pre} post={form.values.post} onChoose={form.set} />
            )}
          </MainFields>
          <MoreDetails form={form} />
        </>
      )}
    </FormPage>
  );
};

export default ReleaseForm;
