import { useMemo } from "react";
import { useWords } from "../../../hooks/useWords";
import { copiedFields, offeredBlockers, templateIdsOf } from "../../../rules/copies";
import { api } from "../../../store/api";
import { draftKey } from "../../../util/draftKeys";
import { retrySummary } from "../../../util/wording/retry";
import FormPage from "../../UI/form/FormPage";
import BlockerOffers from "./BlockerOffers";
import ReleaseFields from "./ReleaseFields";
import { useNewRelease } from "./useNewRelease";

// Duplicates the release `source`.
const CopyReleaseForm = ({ source }) => {
  const t = useWords();
  const { id, scheduledAt } = source.release;
  const { add, ...page } = useNewRelease(draftKey("release", id, "copy"), {
    ...copiedFields(source),
    changeSummary: retrySummary(t, source),
    declined: [],
  });
  const templateIds = useMemo(() => templateIdsOf(source), [source]);
  const { data: templates } = api.useTemplatesQuery(templateIds);
  const offers = useMemo(() => offeredBlockers(source, templates ?? []), [source, templates]);
  const save = ({ declined, ...fields }, formKeys) =>
    add({ fields, source, templateIds, declined }, formKeys);
  return (
    <FormPage title={t("release.duplicate")} onSave={save} {...page}>
      <ReleaseFields form={page.form} sourceTime={scheduledAt}>
        <BlockerOffers form={page.form} blockers={offers} />
      </ReleaseFields>
    </FormPage>
  );
};

export default CopyReleaseForm;
