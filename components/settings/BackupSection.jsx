import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Download, Upload } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { useAsk } from "../../hooks/useAsk";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import { exportBackup, importBackup } from "../../store/backup";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import MenuRow from "../UI/MenuRow";
import ProgressBar from "../UI/ProgressBar";
import Section from "../UI/Section";
import ImportPreview from "./ImportPreview";

// Export and import. An import's progress covers the whole app instead.
const BackupSection = () => {
  const t = useWords();
  const dispatch = useDispatch();
  const ask = useAsk();
  const { announce } = useFeedback();
  const task = useSelector((state) => state.backup.task);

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
            disabled={!!task}
            onPress={() => dispatch(exportBackup())}
          />
          <MenuRow icon={Download} label={t("backup.import")} disabled={!!task} onPress={restore} />
        </View>
        {task?.step === "exporting" ? (
          <View style={layout.stack}>
            <AppText variant="label">{`${t(`backup.${task.step}`)} ${task.percent}%`}</AppText>
            <ProgressBar label={t(`backup.${task.step}`)} value={task.percent} max={100} />
          </View>
        ) : (
          <AppText variant="secondary" muted>
            {t("backup.hint")}
          </AppText>
        )}
      </Card>
    </Section>
  );
};

export default BackupSection;
