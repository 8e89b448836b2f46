import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../constants/tokens";

const ROOM_ABOVE = 120;
const SHOWN_MS = 2500;

// Outlines the row that it stands in, and scrolls the `list` to it as soon as it is laid out.
const Spotlight = ({ list, onSeen }) => {
  const outline = useRef(null);
  const [arrived, setArrived] = useState(false);
  useEffect(() => {
    if (!arrived) return undefined;
    const timer = setTimeout(onSeen, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [arrived, onSeen]);

  const scrollHere = ({ nativeEvent }) => {
    if (arrived || nativeEvent.layout.height === 0) return;
    outline.current?.measureLayout(list.current.getNativeScrollRef().getInnerViewRef(), (x, y) => {
      list.current?.scrollToOffset({ offset: Math.max(0, y - ROOM_ABOVE), animated: false });
      setArrived(true);
    });
  };
  return (
    <View
      ref={outline}
      testID="spotlight"
      onLayout={scrollHere}
      style={[StyleSheet.absoluteFill, styles.outline]}
    />
  );
};

export default Spotlight;

const styles = StyleSheet.create({
  outline: {
    pointerEvents: "none",
    borderColor: colors.primary,
    borderRadius: radius.tile,
    borderWidth: 2,
  },
});
