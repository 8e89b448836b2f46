import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";
import AppText from "./AppText";

const isShort = ({ label, text }) =>
  label.length <= 24 && text.length <= 16 && !text.includes("\n");

// Labelled values that can be selected and copied. Short ones share a line.
const FactList = ({ facts }) => (
  <View style={styles.grid}>
    {facts.map((fact, index) => (
      <View key={index} style={isShort(fact) ? styles.half : styles.whole}>
        <AppText variant="caption" muted>
          {fact.label}
        </AppText>
        <AppText selectable color={fact.color}>
          {fact.text}
        </AppText>
      </View>
    ))}
  </View>
);

export default FactList;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  half: { flexBasis: "45%", flexGrow: 1 },
  whole: { width: "100%" },
});
