import { memo } from "react";
import { useWords } from "../../../hooks/useWords";
import { withDistinctLabels } from "../../../rules/templates";
import { PHASES } from "../../../rules/values";
import { formatTime } from "../../../util/time";
import { dotted } from "../../../util/wording/values";
import ChoiceField from "../../UI/form/ChoiceField";
import ShowMore from "../../UI/ShowMore";

// A template for each phase that has any. Its items are copied into the new release.
const TemplateChoices = ({ rows, onChoose, ...chosen }) => {
  const t = useWords();
  const templates = withDistinctLabels(rows);
  const describe = ({ itemCount: count, updatedAt }) =>
    dotted(
      t("common.items", { count }),
      t("form.templateSaved", { time: formatTime(t, updatedAt) }),
    );
  const choice = (phase) => {
    const byId = new Map(
      templates.filter((one) => one.phase === phase).map((one) => [one.id, one]),
    );
    if (byId.size === 0) return null;
    const value = chosen[phase];
    return (
      <ShowMore key={phase} rows={[...byId.keys()]} atFirst={12}>
        {(ids) => (
          <ChoiceField
            label={t(`form.template.${phase}`)}
            hint={value && describe(byId.get(value))}
            value={value}
            onChange={(id) => onChoose(phase, id)}
            options={[...new Set([null, ...ids, value])]}
            labelOf={(id) => byId.get(id)?.label ?? t("common.none")}
          />
        )}
      </ShowMore>
    );
  };
  return PHASES.map(choice);
};

export default memo(TemplateChoices);
