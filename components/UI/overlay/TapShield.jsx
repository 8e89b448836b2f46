import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TapShieldContext } from "../../../hooks/useTap";

const DOUBLE_TAP_MS = 300;

// Catches the second half of a double tap, which would hit whatever the first half brought up.
const TapShield = ({ children }) => {
  const [raised, setRaised] = useState(0);
  const shield = useCallback(async () => {
    setRaised((count) => count + 1);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    setRaised((count) => count - 1);
  }, []);
  return (
    <TapShieldContext value={shield}>
      {children}
      {raised > 0 && (
        <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </TapShieldContext>
  );
};

export default TapShield;
