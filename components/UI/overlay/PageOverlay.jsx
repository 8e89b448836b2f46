import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { useBackButton } from "../../../hooks/useBackButton";

// An overlay that covers the whole screen and takes the back button.
const PageOverlay = ({ title, onBack, children }) => {
  useBackButton(onBack);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onBack}
      style={layout.page}
    >
      {children}
    </View>
  );
};

export default PageOverlay;
