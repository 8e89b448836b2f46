import { useTranslation } from "react-i18next";
import { layout } from "../../../constants/layout";
import { useList } from "../../../hooks/useList";
import { PHASES } from "../../../rules/values";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";

// A template for each phase that has any. Its items are copied into the new release.
const TemplateChoices = ({ form }) => {
  const { t } = useTranslation();
  const { rows: templates = [] } = useList("templates");
  if (templates.length === 0) return null;
  const byId = new Map(templates.map((record) => [record.template.id, record]));
  const choice = (phase) => {
    const ids = templates.flatMap(({ template }) => (template.phase === phase ? template.id : []));
    if (ids.length === 0) return null;
    return (
      <ChoiceField
        key={phase}
        value={form.values[phase]?.template.id ?? null}
        onChange={(id) => form.set(phase, byId.get(id) ?? null)}
        label={t(`form.template.${phase}`)}
        options={[null, ...ids]}
        labelOf={(id) => byId.get(id)?.template.name ?? t("common.none")}
      />
    );
  };
  return <Card style={layout.fields}>{PHASES.map(choice)}</Card>;
};

export default TemplateChoices;
