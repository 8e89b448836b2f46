import { StyleSheet } from "react-native";
import { radius, space, tones } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import Section from "../../UI/Section";

// Opens the lines that will not be added.
const LeftOutHead = () => {
  const t = useWords();
  return (
    <Section title={t("paste.leftOut")} style={styles.head}>
      <AppText variant="caption" muted>
        {t("paste.leftOutHint")}
      </AppText>
    </Section>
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
