import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { groupedBy } from "../../../rules/collections";
import { removalsOf } from "../../../rules/removals";
import { formatTime } from "../../../util/time";
import { removalText } from "../../../util/wording/gate";
import { dotted } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import Section from "../../UI/Section";
import ShowMore from "../../UI/ShowMore";

// Every blocker that was taken out of the gate: how, when and why, the latest step first.
const RemovedBlockers = ({ record }) => {
  const t = useWords();
  const byItem = [...groupedBy(removalsOf(record).reverse(), ({ itemId }) => itemId)];
  if (byItem.length === 0) return null;

  const history = ([itemId, entries]) => (
    <View key={itemId}>
      <AppText variant="title">{entries[0].name}</AppText>
      {entries.map((entry, index) => (
        <View key={index}>
          <AppText variant="caption" muted>
            {dotted(removalText(t, entry), formatTime(t, entry.at))}
          </AppText>
          {entry.reason && (
            <AppText variant="item" selectable>
              {entry.reason}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
  return (
    <Section title={t("decision.removedBlockers")} aside={byItem.length}>
      <Card style={layout.fields}>
        <ShowMore rows={byItem}>{(rows) => rows.map(history)}</ShowMore>
      </Card>
    </Section>
  );
};

export default RemovedBlockers;
