import { useLingering } from "../../../hooks/useLingering";
import { useWords } from "../../../hooks/useWords";
import { inListOrder, isBlocker } from "../../../rules/checklist";
import { warnedOf } from "../../../rules/concerns";
import { openBlocking, openRequired, unmetBlockers } from "../../../rules/gate";
import { isBeforeDeploy } from "../../../rules/stages";
import Section from "../../UI/Section";
import FinishedBlockers from "./FinishedBlockers";
import ItemCard from "./ItemCard";

// Before the deploy, the required post-release items are only the plan.
const neededBeforeClosing = (record) => [
  ...openBlocking(record, "post"),
  ...(isBeforeDeploy(record) ? [] : openRequired(record, "post")),
];
const GROUPS = {
  blockers: { find: unmetBlockers, atFirst: 10 },
  warnings: { find: warnedOf, atFirst: 3 },
  beforeClosing: { find: neededBeforeClosing, atFirst: 3 },
};

// One group of open items. One that is ticked stays for the rest of the `visit`.
const OpenItems = ({ group, visit, ...card }) => {
  const t = useWords();
  const items = inListOrder(card.record.items);
  const open = new Set(GROUPS[group].find(card.record));
  const lingering = useLingering(items, (item) => open.has(item), visit);
  // An open item that has left the group was changed, not ticked.
  const shown = new Set(lingering.filter((item) => open.has(item) || item.status !== "open"));
  return (
    <>
      {shown.size > 0 && (
        <Section title={t(`decision.open.${group}`)}>
          <ItemCard items={[...shown]} atFirst={GROUPS[group].atFirst} {...card} />
        </Section>
      )}
      {group === "blockers" && (
        <FinishedBlockers
          items={items.filter((item) => isBlocker(item) && !shown.has(item))}
          {...card}
        />
      )}
    </>
  );
};

export default OpenItems;
