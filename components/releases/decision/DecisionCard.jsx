import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { WAIVER_KINDS } from "../../../rules/concernTable";
import { shownVerdict } from "../../../rules/stages";
import { copyDecisionSummary } from "../../../store/sharing";
import { formatTime } from "../../../util/time";
import { tallyText } from "../../../util/wording/gate";
import { dotted } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Badge from "../../UI/Badge";
import Card from "../../UI/Card";
import PillRow from "../../UI/PillRow";
import CopySummary from "../CopySummary";
import { outcomeTone } from "../outcomeTone";
import PastDecisionLink from "../PastDecisionLink";

// Who decided what, why, when, on which version, and with what still open.
// `opened` is for the head of the page that shows the decision as it stood.
const DecisionCard = ({ record, decision, alarmCount = 0, opened }) => {
  const t = useWords();
  const { id, decider, reason, decidedAt, version, counts } = decision;
  const verdict = shownVerdict(record, decision);
  const waivers = WAIVER_KINDS.filter((kind) => counts[kind]);
  const time = formatTime(t, decidedAt, opened ? "zoned" : "dateTime");
  const tally = tallyText(t, decision);
  return (
    <Card style={styles.card}>
      <View style={layout.wrap}>
        <Badge
          label={t(`outcome.${verdict}`)}
          tone={outcomeTone(verdict, waivers.length + alarmCount)}
        />
        <AppText variant="title" muted={!decider} style={layout.shrink}>
          {decider ?? t("decision.noDecider")}
        </AppText>
      </View>
      <AppText selectable>{reason}</AppText>
      <View>
        <AppText variant="caption" muted>
          {dotted(time, version)}
        </AppText>
        {!!tally && <AppText variant="secondary">{tally}</AppText>}
        <PillRow>
          {!opened && <PastDecisionLink releaseId={record.release.id} decisionId={id} />}
          <CopySummary copy={copyDecisionSummary(record, id)} />
        </PillRow>
      </View>
    </Card>
  );
};

export default DecisionCard;

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
