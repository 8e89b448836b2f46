import { useList } from "../../../hooks/useList";
import { useWords } from "../../../hooks/useWords";
import { PHASES } from "../../../rules/values";
import { draftKey } from "../../../util/draftKeys";
import FormPage from "../../UI/form/FormPage";
import ReleaseFields from "./ReleaseFields";
import TemplateChoices from "./TemplateChoices";
import { useNewRelease } from "./useNewRelease";

// Starts a release, from a template for each phase or from none.
const NewReleaseForm = () => {
  const t = useWords();
  const { add, ...page } = useNewRelease(draftKey("newRelease"), {
    risk: "medium",
    customFields: [],
  });
  const { form } = page;
  const { rows: templates } = useList("templates");
  // A draft can name a template that has since gone, or changed its phase.
  const [pre, post] = PHASES.map(
    (phase) =>
      templates?.find((one) => one.id === form.values[phase] && one.phase === phase)?.id ?? null,
  );
  const save = (fields, formKeys) =>
    add({ fields, templateIds: [pre, post].filter(Boolean) }, formKeys);
  return (
    <FormPage title={t("release.new")} onSave={save} {...page}>
      <ReleaseFields form={form}>
        {templates && (
          <TemplateChoices rows={templates} pre={pre} post={post} onChoose={form.set} />
        )}
      </ReleaseFields>
    </FormPage>
  );
};

export default NewReleaseForm;
