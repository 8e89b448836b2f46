import { View } from "react-native";
import { layout } from "../../constants/layout";
import AppText from "./AppText";

// A titled group of cards, with an optional figure beside the title.
const Section = ({ title, aside, style, children }) => (
  <View style={[layout.stack, style]}>
    <View style={layout.row}>
      <AppText variant="title" role="heading" aria-level={2} style={layout.fill}>
        {title}
      </AppText>
      {aside !== undefined && (
        <AppText variant="label" muted style={layout.shrink}>
          {aside}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

export default Section;
