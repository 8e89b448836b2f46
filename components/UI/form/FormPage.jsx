import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE } from "../../../constants/tokens";
import AppButton from "../AppButton";
import Footer from "../page/Footer";
import PageScroll from "../page/PageScroll";
import Screen from "../page/Screen";

// A full-page form whose Cancel and Save ride above the keyboard.
// `ownScroll` is for content that is a list itself. `footerNote` stands with the buttons.
const FormPage = ({
  title,
  saveLabel,
  saveLook,
  onSave,
  onCancel,
  ownScroll,
  footerNote,
  children,
}) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const shared = { style: layout.share, textScale: BAR_TEXT_SCALE };
  return (
    <Screen title={title} onBack={onCancel}>
      {ownScroll ? children : <PageScroll>{children}</PageScroll>}
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer>
          {footerNote}
          <AppButton look="outlined" label={t("common.cancel")} onPress={onCancel} {...shared} />
          <AppButton
            look={saveLook}
            label={saveLabel ?? t("common.save")}
            onPress={onSave}
            {...shared}
          />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
};

export default FormPage;
