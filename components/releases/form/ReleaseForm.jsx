import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useFeedback } from "../../../hooks/useFeedback";
import { useForm } from "../../../hooks/useForm";
import { restorableBlockers } from "../../../rules/actions/create";
import { isComplete } from "../../../rules/stages";
import { makeId } from "../../../store";
import { addRelease, changeRelease } from "../../../store/releases";
import { nextFullHour } from "../../../util/time";
import Card from "../../UI/Card";
import FormRoute from "../../UI/form/FormRoute";
import TextField from "../../UI/form/TextField";
import BlockerOffers from "./BlockerOffers";
import MainFields from "./MainFields";
import MoreDetails from "./MoreDetails";
import TemplateChoices from "./TemplateChoices";

const startingValues = (edited, source) =>
  edited?.release ?? {
    title: "",
    serviceName: "",
    risk: "medium",
    customFields: [],
    ...source?.release,
    scheduledAt: nextFullHour(Date.now()),
    version: null,
    notes: null,
    declined: [],
    pre: null,
    post: null,
  };

// One form for a new release, for editing `edited`, and for a copy of `source`.
const ReleaseForm = ({ edited, source }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { announce } = useFeedback();
  const [id] = useState(() => edited?.release.id ?? dispatch(makeId()));
  const [initial] = useState(() => startingValues(edited, source));
  const form = useForm(initial);

  const save = (fields) => {
    if (edited) return dispatch(changeRelease(id, { type: "editDetails", fields }));
    const templates = [fields.pre, fields.post].filter(Boolean);
    return dispatch(addRelease({ id, fields, source, templates, declined: fields.declined }));
  };
  const showRelease = () => {
    announce("toast.releaseSaved");
    if (edited) router.back();
    else router.replace(`/release/${id}`);
  };

  const title = t(edited ? "release.edit" : source ? "release.duplicate" : "release.new");
  return (
    <FormRoute title={title} form={form} onSave={save} onSaved={showRelease}>
      {edited && isComplete(edited) ? (
        <Card>
          <TextField {...form.field("notes")} hint={t("refusal.readOnly")} multiline />
        </Card>
      ) : (
        <>
          <MainFields form={form}>
            {source && <BlockerOffers form={form} blockers={restorableBlockers(source)} />}
            {!source && !edited && <TemplateChoices form={form} />}
          </MainFields>
          <MoreDetails form={form} />
        </>
      )}
    </FormRoute>
  );
};

export default ReleaseForm;
