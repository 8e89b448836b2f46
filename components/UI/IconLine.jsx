import { View } from "react-native";
import { layout } from "../../constants/layout";
import { tones } from "../../constants/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

// A small icon and a line of text, muted unless it has a tone.
const IconLine = ({ icon, text, tone }) => (
  <View style={[layout.row, layout.shrink]}>
    <Icon icon={icon} size={16} color={tones[tone]?.ink} />
    <AppText
      variant={tone ? "label" : "secondary"}
      muted
      color={tones[tone]?.ink}
      style={layout.shrink}
    >
      {text}
    </AppText>
  </View>
);

export default IconLine;
