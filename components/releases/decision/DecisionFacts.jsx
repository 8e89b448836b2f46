import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { formatTime } from "../../../util/time";
import AppText from "../../UI/AppText";
import ValueBadge from "../../UI/ValueBadge";

// Who decided what, why, when, and on which version.
const DecisionFacts = ({ decision, timePattern }) => {
  const { t } = useTranslation();
  const { verdict, decider, reason, decidedAt, openRequiredCount, snapshot } = decision;
  const circumstances = [
    formatTime(t, decidedAt, timePattern),
    snapshot?.release.version,
    openRequiredCount > 0 && t("decision.openRequired", { count: openRequiredCount }),
  ];
  return (
    <>
      <View style={layout.wrap}>
        <ValueBadge of="outcome" value={verdict} />
        <AppText variant="title" muted={!decider} style={layout.shrink}>
          {decider ?? t("decision.noDecider")}
        </AppText>
      </View>
      <AppText>{reason}</AppText>
      <AppText variant="caption" muted>
        {circumstances.filter(Boolean).join(" · ")}
      </AppText>
    </>
  );
};

export default DecisionFacts;
