import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import TextAction from "./TextAction";

// Takes in a `count` of left-out lines that stood together, or else all of a runbook's steps.
const LeftOutGroup = ({ heading, count, starts, onMark }) => {
  const t = useWords();
  const total = starts.length;
  const name = count ? (heading ?? t("paste.lines", { count })) : t("paste.steps", { total });
  return (
    <View style={[layout.row, styles.inset]}>
      <AppText variant="label" style={[layout.fill, styles.name]}>
        {name}
      </AppText>
      <TextAction
        label={t("paste.takeGroup")}
        subject={name}
        onPress={() => onMark(starts, { taken: true })}
      />
    </View>
  );
};

export default LeftOutGroup;

const styles = StyleSheet.create({
  inset: { paddingLeft: space.md, paddingRight: space.sm },
  name: { paddingVertical: space.sm },
});
