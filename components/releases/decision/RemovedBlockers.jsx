import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { removedBlockersOf } from "../../../rules/gate";
import { formatTime } from "../../../util/time";
import { removalText } from "../../../util/wording";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import Section from "../../UI/Section";

// Every blocker that was taken out of the gate: how, when and why.
const RemovedBlockers = ({ record }) => {
  const { t } = useTranslation();
  const entries = removedBlockersOf(record);
  if (entries.length === 0) return null;
  return (
    <Section title={t("decision.removedBlockers")} aside={entries.length}>
      <Card style={layout.fields}>
        {entries.map((entry, index) => (
          <View key={index}>
            <AppText variant="title">{entry.title}</AppText>
            <AppText variant="caption" muted>
              {`${removalText(t, entry)} · ${formatTime(t, entry.at)}`}
            </AppText>
            {entry.reason && <AppText selectable>{entry.reason}</AppText>}
          </View>
        ))}
      </Card>
    </Section>
  );
};

export default RemovedBlockers;
