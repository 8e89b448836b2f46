import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Modal } from "react-native-paper";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE, colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppButton from "../AppButton";
import AppText from "../AppText";
import Badge from "../Badge";
import OverlayTitle from "./OverlayTitle";

// Asks one question, with buttons that name the action. `field` stays in view above them.
// Each of `buttons` is { label, look, onPress }, or falsy to leave it out.
const AppDialog = ({ title, badge, text, buttons, onDismiss, field, children }) => {
  const t = useWords();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <View style={layout.fill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t("common.dismiss")}
          style={styles.margins}
          contentContainerStyle={styles.surface}
        >
          <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
            <ScrollView
              tabIndex={0}
              persistentScrollbar
              style={field && styles.edge}
              contentContainerStyle={styles.body}
              keyboardShouldPersistTaps="handled"
            >
              <OverlayTitle>{title}</OverlayTitle>
              {badge && (
                <View style={layout.wrap}>
                  <Badge label={badge} tone="orange" />
                </View>
              )}
              {text && <AppText muted>{text}</AppText>}
              {children}
            </ScrollView>
            {field}
            <View style={layout.wrap}>
              {buttons.filter(Boolean).map((button) => (
                <AppButton
                  key={button.label}
                  {...button}
                  textScale={BAR_TEXT_SCALE}
                  style={styles.button}
                />
              ))}
            </View>
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
};

export default AppDialog;

const styles = StyleSheet.create({
  margins: { paddingVertical: space.lg },
  surface: {
    alignSelf: "center",
    width: "90%",
    maxWidth: 440,
    // On iOS, Paper applies this inside the dialog, so any less would cut off its end.
    maxHeight: "100%",
    borderRadius: radius.search,
    backgroundColor: colors.card,
  },
  dialog: { flexShrink: 1, gap: space.lg, padding: 20 },
  // Narrow enough for two to share a line on a small phone.
  button: { flexGrow: 1, paddingHorizontal: space.sm },
  body: { gap: space.md, paddingBottom: space.xs },
  // Shows that the text may go on behind the field.
  edge: { borderBottomColor: colors.divider, borderBottomWidth: 1 },
});
