import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CrossCircle, Rocket, Rollback, Scale, Timer, Warning } from "../../constants/icons";
import { colors, space } from "../../constants/tokens";
import IconLine from "../UI/IconLine";

const LOOKS = {
  rolledBack: { icon: Rollback, tone: "red" },
  breach: { icon: Warning, tone: "red" },
  failedCheckpoints: { icon: CrossCircle, tone: "red" },
  overdueCheckpoints: { icon: Timer, tone: "red" },
  pendingCheckpoints: { icon: Timer, tone: "plum" },
  overdue: { icon: Timer, tone: "red" },
  deploying: { icon: Rocket, tone: "blue" },
  waiting: { icon: Scale, tone: "orange" },
};

// Every reason why a release is on the dashboard.
const AttentionReasons = ({ reasons }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.reasons}>
      {reasons.map(({ kind, count }) => (
        <IconLine key={kind} text={t(`dashboard.reason.${kind}`, { count })} {...LOOKS[kind]} />
      ))}
    </View>
  );
};

export default AttentionReasons;

const styles = StyleSheet.create({
  reasons: {
    gap: space.xs,
    paddingTop: space.sm,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
});
