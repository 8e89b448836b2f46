import { StyleSheet, View } from "react-native";
import { toneOf, tones } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { concernGroups } from "../../util/wording/gate";
import AppText from "../UI/AppText";
import BulletList from "../UI/BulletList";

// Concerns by kind with their counts, gravest first. `plain` is for a tinted ground.
const ConcernList = ({ concerns, plain, atFirst = 3 }) => {
  const t = useWords();
  return concernGroups(t, concerns).map(({ kind, heading, lines }) => (
    <View key={kind} style={styles.group}>
      <AppText variant="label" color={plain ? undefined : tones[toneOf.concern[kind]].ink}>
        {heading}
      </AppText>
      <BulletList lines={lines} atFirst={atFirst} />
    </View>
  ));
};

export default ConcernList;

const styles = StyleSheet.create({ group: { gap: 2 } });
