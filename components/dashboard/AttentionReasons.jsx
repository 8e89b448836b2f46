import { StyleSheet, View } from "react-native";
import { colors, space, toneOf, tones } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { tally } from "../../rules/collections";
import AppText from "../UI/AppText";

// Every reason why a release is on the dashboard. A concern is worded as it is everywhere else.
const AttentionReasons = ({ reasons }) => {
  const t = useWords();
  return (
    <View style={styles.reasons}>
      {tally(reasons).map(([kind, count]) => {
        const group = kind in toneOf.concern ? "concern" : "attention";
        return (
          <AppText key={kind} variant="label" color={tones[toneOf[group][kind]].ink}>
            {t(`${group}.${kind}`, { count })}
          </AppText>
        );
      })}
    </View>
  );
};

export default AttentionReasons;

const styles = StyleSheet.create({
  reasons: { gap: 2, paddingTop: space.sm, borderTopColor: colors.faintLine, borderTopWidth: 1 },
});
