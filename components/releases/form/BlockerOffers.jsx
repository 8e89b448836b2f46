import { useWords } from "../../../hooks/useWords";
import CheckField from "../../UI/form/CheckField";
import LabelledField from "../../UI/form/LabelledField";

// The blockers that the original lacks. The copy gets them unless they are declined.
const BlockerOffers = ({ form, blockers }) => {
  const t = useWords();
  if (blockers.length === 0) return null;
  const { declined } = form.values;
  const choose = (id, restore) =>
    form.set("declined", restore ? declined.filter((other) => other !== id) : [...declined, id]);
  return (
    <LabelledField label={t("form.restoreBlockers")} hint={t("form.restoreHint")}>
      {blockers.map(({ itemId, name, reason }) => (
        <CheckField
          key={itemId}
          label={name}
          hint={reason ? t("form.removedBecause", { subject: reason }) : t("form.fromTemplate")}
          value={!declined.includes(itemId)}
          onChange={(restore) => choose(itemId, restore)}
        />
      ))}
    </LabelledField>
  );
};

export default BlockerOffers;
