import { useTranslation } from "react-i18next";
import { layout } from "../../../constants/layout";
import { PHASES } from "../../../rules/values";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/ChoiceField";

// A template for each phase that has any. Its items are copied into the new release.
const TemplateChoices = ({ form, templates }) => {
  const { t } = useTranslation();
  if (templates.length === 0) return null;
  const names = new Map(templates.map(({ template }) => [template.id, template.name]));
  const choice = (phase) => {
    const ids = templates.flatMap(({ template }) => (template.phase === phase ? template.id : []));
    if (ids.length === 0) return null;
    return (
      <ChoiceField
        key={phase}
        value={form.values[phase]}
        onChange={(id) => form.set(phase, id)}
        label={t(`form.template.${phase}`)}
        options={[null, ...ids]}
        labelOf={(id) => names.get(id) ?? t("common.none")}
      />
    );
  };
  return <Card style={layout.fields}>{PHASES.map(choice)}</Card>;
};

export default TemplateChoices;
