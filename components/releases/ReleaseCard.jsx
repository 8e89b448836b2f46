import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { space, tones } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { isBeforeDeploy, isComplete } from "../../rules/stages";
import { formatTime } from "../../util/time";
import { referenceOf } from "../../util/wording/values";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import { openReleasePage } from "./routes";
import StatusBadges from "./StatusBadges";

// A release in a list, with the Dashboard's reasons as its `footer`. It opens Release Detail.
const ReleaseCard = ({ card, footer }) => {
  const t = useWords();
  const { release, outcome, alarms } = card;
  const figure = (key, count, tone) => (
    <AppText
      variant={count > 0 ? "label" : "secondary"}
      muted
      color={count > 0 ? tone.ink : undefined}
    >
      {t(key, { total: count })}
    </AppText>
  );
  return (
    <Card onPress={() => openReleasePage(release.id)}>
      <View>
        <AppText variant="caption" muted>
          {referenceOf(release)}
        </AppText>
        <AppText variant="title">{release.title}</AppText>
        <AppText variant="secondary" muted>
          {formatTime(t, release.scheduledAt)}
        </AppText>
      </View>
      <View style={layout.wrap}>
        <StatusBadges
          stage={release.stage}
          risk={release.risk}
          outcome={outcome}
          alarms={alarms}
          alarmsListed={!!footer}
        />
      </View>
      {!isComplete(card) && (
        <View style={styles.counts}>
          {figure(
            isBeforeDeploy(card) ? "card.blockers" : "card.blocking",
            card.blockingCount,
            tones.red,
          )}
          {figure("card.required", card.requiredCount, tones.orange)}
        </View>
      )}
      {footer}
    </Card>
  );
};

export default ReleaseCard;

const styles = StyleSheet.create({
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg },
});
