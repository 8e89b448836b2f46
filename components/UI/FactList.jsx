import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";
import AppText from "./AppText";

// Labelled values that can be selected and copied. Short ones share a line.
const FactList = ({ facts }) => (
  <View style={styles.grid}>
    {facts.map((fact, index) => (
      <View key={index} style={styles.fact}>
        <AppText variant="caption" muted>
          {fact.label}
        </AppText>
        <AppText variant="item" selectable>
          {fact.text}
        </AppText>
      </View>
    ))}
  </View>
);

export default FactList;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg, rowGap: space.sm },
  fact: { minWidth: "46%", maxWidth: "100%" },
});
