import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { colors, space } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { TABLE_NAMES } from "../../rules/records";
import { formatTime } from "../../util/time";
import AppText from "../UI/AppText";
import DangerDialog from "../UI/overlay/DangerDialog";

// What is on the device beside what the backup holds, before the one replaces the other.
const ImportPreview = ({ exportedAt, present, incoming, close }) => {
  const t = useWords();
  const line = (name, now, then, variant) => (
    <View key={name} accessible style={[layout.wrap, styles.line]}>
      <AppText variant="secondary" muted style={[layout.share, layout.shrink]}>
        {name}
      </AppText>
      <AppText variant={variant} style={layout.shrink}>{`${now} → ${then}`}</AppText>
    </View>
  );
  const figure = (count) => count.toLocaleString("en-US");
  return (
    <DangerDialog
      title={t("backup.previewTitle")}
      text={t("backup.previewText", { time: formatTime(t, exportedAt) })}
      confirmLabel={t("backup.replace")}
      close={close}
    >
      <View>
        {line("", t("backup.present"), t("backup.incoming"), "caption")}
        {TABLE_NAMES.map((table) =>
          line(t(`table.${table}`), figure(present[table]), figure(incoming[table]), "label"),
        )}
      </View>
    </DangerDialog>
  );
};

export default ImportPreview;

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs, borderBottomColor: colors.divider, borderBottomWidth: 1 },
});
