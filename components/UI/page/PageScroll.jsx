import { useImperativeHandle, useRef } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { RevealContext } from "../../../hooks/useReveal";

// Room under the caret for a form's footer, or for the field's error.
const CARET_CLEARANCE = 96;

// Scrolling content that keeps the caret above the keyboard.
const PageScroll = ({ ref, ...props }) => {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const scrollTo = (y) => scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  useImperativeHandle(ref, () => ({ scrollToTop: () => scrollTo(0) }));

  // At the top no keyboard covers the view. `atFoot` keeps in sight all that fits above it.
  const reveal = (view, { atFoot } = {}) =>
    scroller.current.measure((left, top, across, visible) =>
      view.measureLayout(scroller.current.getInnerViewRef(), (x, y, width, height) =>
        scrollTo(atFoot ? y + height + space.sm - visible : y - space.xl),
      ),
    );

  return (
    <RevealContext value={reveal}>
      <KeyboardAwareScrollView
        ref={scroller}
        // By default it only pads, and Android will not scroll content that fits its screen.
        mode="layout"
        // Otherwise it goes back to where it was before the keyboard, over any scroll of ours.
        disableScrollOnKeyboardHide
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={[layout.content, { paddingBottom: bottom + space.sm }]}
        {...props}
      />
    </RevealContext>
  );
};

export default PageScroll;
