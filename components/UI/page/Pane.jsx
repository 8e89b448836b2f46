import { memo, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

// One of several views that share a place. It is first drawn when it is shown. Hidden, it keeps
// its scroll position and is not redrawn.
const Pane = ({ shown, children }) => {
  const [wasShown, setWasShown] = useState(shown);
  if (shown && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
};

export default memo(Pane, (before, after) => !before.shown && !after.shown);

const styles = StyleSheet.create({
  // Not `display: "none"`, under which a phone takes the scroll view down.
  hidden: Platform.select({
    web: { visibility: "hidden" },
    default: { opacity: 0, pointerEvents: "none" },
  }),
});
