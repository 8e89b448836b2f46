import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/tokens";
import { useLingering } from "../../../hooks/useLingering";
import { useWords } from "../../../hooks/useWords";
import { inListOrder } from "../../../rules/checklist";
import { openBlocking, openRequired } from "../../../rules/gate";
import { itemName } from "../../../rules/sections";
import { isComplete } from "../../../rules/stages";
import { localDayOf } from "../../../util/time";
import ItemRow from "../../items/ItemRow";
import Section from "../../UI/Section";
import ShowMore from "../../UI/ShowMore";
import { useItemActions } from "../checklist/useItemActions";

const afterDeploy = (record) => [...openBlocking(record, "post"), ...openRequired(record, "post")];
const GROUPS = {
  blockers: { find: (record) => openBlocking(record, "pre"), atFirst: 10 },
  warnings: { find: (record) => openRequired(record, "pre"), atFirst: 3 },
  beforeClosing: { find: afterDeploy, atFirst: 3 },
  leftOpen: { find: afterDeploy, atFirst: 3 },
};

// One group of open items. Each can be ticked in place, and then stays for the rest of the `visit`.
const OpenItems = ({ group, record, now, visit, onShow }) => {
  const t = useWords();
  const { items, release } = record;
  const actions = useItemActions(release.id, isComplete(record));
  const open = new Set(GROUPS[group].find(record));
  const lingering = useLingering(inListOrder(items), (item) => open.has(item), visit);
  // An open item that has left the group was changed, not ticked.
  const shown = lingering.filter((item) => open.has(item) || item.status !== "open");
  if (shown.length === 0) return null;

  const row = (item, index, rows) => (
    <ItemRow
      key={item.id}
      item={item}
      name={itemName(items, item)}
      opens={index === 0}
      closes={index === rows.length - 1}
      today={localDayOf(now)}
      onShow={onShow}
      {...actions}
    />
  );
  return (
    <Section title={t(`decision.open.${group}`)} aside={open.size}>
      <View style={styles.rows}>
        <ShowMore rows={shown} atFirst={GROUPS[group].atFirst}>
          {(rows) => rows.map(row)}
        </ShowMore>
      </View>
    </Section>
  );
};

export default OpenItems;

const styles = StyleSheet.create({ rows: { marginBottom: -space.sm } });
