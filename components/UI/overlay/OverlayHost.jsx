import { usePathname } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { AskContext } from "../../../hooks/useAsk";

// What lies under an overlay is out of reach of screen readers and keyboards too.
const Layer = ({ covered, children }) => (
  <View aria-hidden={covered} inert={covered} collapsable={false} style={StyleSheet.absoluteFill}>
    {children}
  </View>
);

// Stacks dialogs and sheets over the screens, for useAsk. A `cover` lies over them all.
const OverlayHost = ({ cover, children }) => {
  const open = useRef(new Map());
  const [overlays, setOverlays] = useState([]);
  const pathname = usePathname();

  const ask = useCallback((Overlay, props) => {
    // A second tap must not open the same overlay over itself.
    if (open.current.has(Overlay)) return Promise.resolve(null);
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const close = (answer) => {
        if (open.current.get(Overlay)?.close !== close) return;
        open.current.delete(Overlay);
        setOverlays([...open.current.values()]);
        resolve(answer);
      };
      open.current.set(Overlay, { view: <Overlay {...props} close={close} />, close });
      setOverlays([...open.current.values()]);
    });
  }, []);

  // A browser's back button can take the screen from under its overlay.
  useEffect(() => open.current.forEach(({ close }) => close(null)), [pathname]);

  const views = overlays.map(({ view }) => view).concat(cover || []);
  return (
    <AskContext value={ask}>
      <Layer covered={views.length > 0}>{children}</Layer>
      {views.map((view, depth) => (
        <Layer key={depth} covered={depth < views.length - 1}>
          {view}
        </Layer>
      ))}
    </AskContext>
  );
};

export default OverlayHost;
