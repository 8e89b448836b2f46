import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import AppText from "../AppText";

// Screen readers pass over a view that is still transparent or below the screen.
const ENTRANCE_MS = 400;
// A longer title is set smaller, to leave room for the choices under it.
const SHORT_TITLE = 40;

// The heading of a dialog or a sheet. A screen reader is moved to it once it has come in.
const OverlayTitle = ({ children }) => {
  const heading = useRef(null);
  useEffect(() => {
    if (Platform.OS === "web") return undefined;
    const focus = () => AccessibilityInfo.sendAccessibilityEvent(heading.current, "focus");
    const timer = setTimeout(focus, ENTRANCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <AppText
      ref={heading}
      accessible
      role="heading"
      aria-level={1}
      variant={children.length > SHORT_TITLE ? "title" : "heading"}
    >
      {children}
    </AppText>
  );
};

export default OverlayTitle;
