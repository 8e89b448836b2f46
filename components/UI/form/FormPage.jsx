import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE } from "../../../constants/tokens";
import { useBrowserBack } from "../../../hooks/useBrowserBack";
import { useWords } from "../../../hooks/useWords";
import AppButton from "../AppButton";
import Footer from "../page/Footer";
import PageScroll from "../page/PageScroll";
import Screen from "../page/Screen";
import { useLeave } from "../page/useLeave";
import RestoredNotice from "./RestoredNotice";
import { useDiscardGuard } from "./useDiscardGuard";

const BUTTON = { style: layout.share, textScale: BAR_TEXT_SCALE };

// A form's route, with Cancel and Save above the keyboard. Every way out asks about changes first.
// It closes once `onSave(values, formKeys)` resolves to something truthy, which `onSaved` receives.
// `ownScroll` is for content that is a list itself, and `next` for a page that replaces the form.
const FormPage = ({
  form,
  title,
  parent,
  next,
  onSave,
  onSaved,
  ownScroll,
  footerNote,
  saveLook,
  saveLabel,
  children,
}) => {
  const t = useWords();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const leave = useLeave(parent);
  const { mayLeave, mayDropUnfinished } = useDiscardGuard(form);
  const saved = useRef(false);

  usePreventRemove(form.dirty, async ({ data }) => {
    if (saved.current || (await mayLeave())) navigation.dispatch(data.action);
  });
  useBrowserBack(form.dirty, leave);

  const save = async () => {
    if (saved.current || !(await mayDropUnfinished())) return;
    const result = await form.submit(onSave);
    if (!result) return;
    saved.current = true;
    onSaved?.(result);
    if (next) router.replace(next);
    else leave();
  };

  return (
    <Screen title={title} onBack={leave}>
      <RestoredNotice form={form} style={styles.notice} />
      {ownScroll ? children : <PageScroll>{children}</PageScroll>}
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer>
          {footerNote}
          <AppButton look="outlined" label={t("common.cancel")} onPress={leave} {...BUTTON} />
          <AppButton
            look={saveLook}
            label={saveLabel ?? t("common.save")}
            onPress={save}
            {...BUTTON}
          />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
};

export default FormPage;

const styles = StyleSheet.create({ notice: { borderRadius: 0 } });
