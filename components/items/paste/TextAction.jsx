import { StyleSheet } from "react-native";
import { colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import ActionArea from "../../UI/ActionArea";
import AppText from "../../UI/AppText";

// A small text button. The preview has many alike, so its name says what it acts on.
const TextAction = ({ label, subject, ...props }) => {
  const t = useWords();
  return (
    <ActionArea
      aria-label={t("paste.choiceFor", { choice: label, subject })}
      style={styles.target}
      {...props}
    >
      <AppText variant="chip" color={colors.primary}>
        {label}
      </AppText>
    </ActionArea>
  );
};

export default TextAction;

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingRight: space.xs,
    borderRadius: radius.tile,
  },
});
