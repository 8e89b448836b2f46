import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { space, TAP_TARGET } from "../../constants/tokens";
import AppText from "../UI/AppText";
import CardSlice from "../UI/CardSlice";
import Tappable from "../UI/Tappable";

// The first row of a section's card: its label and a count. With `onPress`, all of it is a control.
const SectionHeader = ({ label, count, closes, before, after, children, ...control }) => {
  const Line = control.onPress ? Tappable : View;
  return (
    <CardSlice opens closes={closes}>
      <Line style={styles.line} {...control}>
        {before}
        <AppText variant="title" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="secondary" muted>
          {count}
        </AppText>
        {after}
      </Line>
      {children}
    </CardSlice>
  );
};

export default SectionHeader;

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TAP_TARGET,
    paddingLeft: space.md,
    paddingRight: 14,
    paddingVertical: space.xs,
  },
});
