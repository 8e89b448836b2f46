import { View } from "react-native";
import { useDispatch } from "react-redux";
import { Download, Upload } from "../../constants/icons";
import { useAsk } from "../../hooks/useAsk";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import { exportBackup, importBackup } from "../../store/backup";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import MenuRow from "../UI/MenuRow";
import Section from "../UI/Section";
import ImportPreview from "./ImportPreview";

// Export and import. Their progress covers the whole app.
const BackupSection = () => {
  const t = useWords();
  const dispatch = useDispatch();
  const ask = useAsk();
  const { announce } = useFeedback();

  const restore = async () => {
    const replaced = await dispatch(importBackup((preview) => ask(ImportPreview, preview)));
    if (replaced) announce("toast.imported");
  };
  return (
    <Section title={t("backup.title")}>
      <Card>
        <View>
          <MenuRow
            icon={Upload}
            label={t("backup.export")}

            onPress={() => dispatch(exportBackup())}
          />
          <MenuRow icon={Download} label={t("backup.import")} onPress={restore} />
        </View>
        <AppText variant="secondary" muted>
          {t("backup.hint")}
        </AppText>
      </Card>
    </Section>
  );
};

export default BackupSection;
