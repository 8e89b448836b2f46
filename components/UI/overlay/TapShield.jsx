import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFeedback } from "../../../hooks/useFeedback";
import { TapContext } from "../../../hooks/useTap";

const DOUBLE_TAP_MS = 300;

// Catches the second half of a double tap, which would hit whatever the first half brought up.
const TapShield = ({ children }) => {
  const [raised, setRaised] = useState(0);
  const { report } = useFeedback();
  const shield = async () => {
    setRaised((count) => count + 1);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    setRaised((count) => count - 1);
  };
  const runShielded = (handler) => Promise.all([shield(), report(handler)]);
  return (
    <TapContext value={runShielded}>
      {children}
      {raised > 0 && (
        <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </TapContext>
  );
};

export default TapShield;
