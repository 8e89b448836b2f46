import { StyleSheet } from "react-native";
import { PlusCircle } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { shorten } from "../../../rules/text";
import { LIMITS } from "../../../rules/values";
import ActionArea from "../../UI/ActionArea";
import AppText from "../../UI/AppText";
import Icon from "../../UI/Icon";

// A line that will not be added, until a tap makes it an item.
const LeftOutLine = ({ at, text, grouped, onMark }) => {
  const t = useWords();
  const subject = shorten(text, LIMITS.note);
  return (
    <ActionArea
      aria-label={t("paste.choiceFor", { choice: t("paste.takeLine"), subject })}
      onPress={() => onMark([at], { taken: true })}
      style={[layout.row, styles.line, grouped && styles.grouped]}
    >
      <Icon icon={PlusCircle} color={colors.primary} />
      <AppText variant="secondary" muted style={layout.fill}>
        {subject}
      </AppText>
    </ActionArea>
  );
};

export default LeftOutLine;

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.card },
  grouped: { paddingLeft: space.md + space.lg },
});
