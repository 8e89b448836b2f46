import { useWords } from "../../../hooks/useWords";
import Card from "../../UI/Card";
import CheckField from "../../UI/form/CheckField";
import LabelledField from "../../UI/form/LabelledField";

// The blockers that were removed from the original. They come back unless they are declined.
const BlockerOffers = ({ form, blockers }) => {
  const t = useWords();
  if (blockers.length === 0) return null;
  const { declined } = form.values;
  const choose = (id, restore) =>
    form.set("declined", restore ? declined.filter((other) => other !== id) : [...declined, id]);
  return (
    <Card>
      <LabelledField label={t("form.restoreBlockers")} hint={t("form.restoreHint")}>
        {blockers.map(({ itemId, name, reason }) => (
          <CheckField
            key={itemId}
            label={name}
            hint={reason}
            value={!declined.includes(itemId)}
            onChange={(restore) => choose(itemId, restore)}
          />
        ))}
      </LabelledField>
    </Card>
  );
};

export default BlockerOffers;
