import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import Section from "../../UI/Section";
import LeftOutGroup from "./LeftOutGroup";

// Opens the lines that will not be added. A runbook's steps among them are taken in all at once.
const LeftOutHead = ({ count, steps, onMark }) => {
  const t = useWords();
  return (
    <>
      <View style={styles.head}>
        <Section title={t("paste.leftOut")} aside={t("paste.lines", { count })} />
        <AppText variant="caption" muted>
          {t("paste.leftOutHint")}
        </AppText>
      </View>
      {steps.length > 1 && (
        <LeftOutGroup
          heading={t("paste.steps", { total: steps.length })}
          starts={steps}
          onMark={onMark}
        />
      )}
    </>
  );
};

export default LeftOutHead;

const styles = StyleSheet.create({
  head: {
    padding: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: tones.orange.fill,
  },
});
