import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../../constants/layout";
import { colors, radius, space } from "../../../constants/tokens";
import { useBackButton } from "../../../hooks/useBackButton";
import { useWords } from "../../../hooks/useWords";
import MenuRow from "../MenuRow";
import OverlayTitle from "./OverlayTitle";

// The library's own background and handle announce themselves as sliders, in English.
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

// A bottom sheet of { icon, label, danger, run } choices. Closes with the one that was chosen.
// `header` stands under the title. All of it scrolls, since a title can take 200 characters.
const ActionSheet = ({ title, header, choices, close }) => {
  const t = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = () => close(null);
  useBackButton(dismiss);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={layout.fill}
    >
      <Pressable
        role="button"
        aria-label={t("common.dismiss")}
        onPress={dismiss}
        style={styles.scrim}
      />
      <View style={[StyleSheet.absoluteFill, styles.frame]}>
        <View style={[layout.column, styles.frame]}>
          <BottomSheet
            enablePanDownToClose
            topInset={top + space.xl}
            onClose={dismiss}
            backgroundComponent={Background}
            handleComponent={Handle}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <BottomSheetScrollView>
              <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>
                <View style={styles.top}>
                  <OverlayTitle>{title}</OverlayTitle>
                  {header}
                </View>
                {choices.map(({ run, ...choice }) => (
                  <MenuRow key={choice.label} {...choice} onPress={() => close(run)} />
                ))}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </View>
    </View>
  );
};

export default ActionSheet;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { pointerEvents: "box-none" },
  background: {
    pointerEvents: "none",
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.search,
    borderTopRightRadius: radius.search,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    margin: space.md,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: space.lg },
  top: { gap: space.sm, marginBottom: space.sm },
});
