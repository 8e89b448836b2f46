import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";

// Room under the caret for a form's footer, or for the field's error.
const CARET_CLEARANCE = 96;

// Scrolling content that keeps the caret above the keyboard.
const PageScroll = (props) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[layout.content, { paddingBottom: bottom + space.xl }]}
      {...props}
    />
  );
};

export default PageScroll;
