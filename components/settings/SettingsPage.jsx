import { router } from "expo-router";
import { useDispatch } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import { LANGUAGES } from "../../locales";
import { chooseLanguage } from "../../store/settings";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import PageScroll from "../UI/page/PageScroll";
import Pill from "../UI/Pill";
import PillRow from "../UI/PillRow";
import Screen from "../UI/page/Screen";
import Section from "../UI/Section";
import BackupSection from "./BackupSection";

// Language, backup and About.
const SettingsPage = () => {
  const t = useWords();
  const dispatch = useDispatch();
  const { appVersion } = useDevice();
  const { report } = useFeedback();

  return (
    <Screen title={t("settings.title")} onBack={router.back}>
      <PageScroll>
        <Section title={t("settings.language")}>
          <Card>
            <PillRow role="radiogroup" aria-label={t("settings.language")}>
              {Object.entries(LANGUAGES).map(([code, { languageName }]) => (
                <Pill
                  key={code}
                  label={languageName}
                  selected={code === t("formats.locale")}
                  onPress={() => report(() => dispatch(chooseLanguage(code)))}
                />
              ))}
            </PillRow>
          </Card>
        </Section>
        <BackupSection />
        <Section title={t("settings.about")}>
          <Card>
            <AppText variant="title">{t("app.name")}</AppText>
            <AppText variant="secondary" muted>
              {t("settings.version", { version: appVersion })}
            </AppText>
            <AppText>{t("settings.onlyHere")}</AppText>
            <AppText>{t("settings.keepIt")}</AppText>
          </Card>
        </Section>
      </PageScroll>
    </Screen>
  );
};

export default SettingsPage;
