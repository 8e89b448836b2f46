import { StyleSheet, View } from "react-native";
import { Plus } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space, TAP_TARGET } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppButton from "../../UI/AppButton";
import AppText from "../../UI/AppText";
import { openReleasePage } from "../routes";

// The heading of the checkpoints or of the metrics, with the button that opens the form `page`.
const GroupHeading = ({ group, page, releaseId, empty, readOnly }) => {
  const t = useWords();
  return (
    <View style={styles.inset}>
      <View style={[layout.wrap, styles.line]}>
        <AppText variant="title" role="heading" aria-level={2} style={layout.share}>
          {t(`table.${group}`)}
        </AppText>
        {!readOnly && (
          <AppButton
            look="plain"
            icon={Plus}
            label={t(`monitoring.add.${group}`)}
            onPress={() => openReleasePage(releaseId, page)}
            style={styles.add}
          />
        )}
      </View>
      {empty && (
        <AppText variant="secondary" muted>
          {t(readOnly ? "common.none" : `monitoring.empty.${group}`)}
        </AppText>
      )}
    </View>
  );
};

export default GroupHeading;

const styles = StyleSheet.create({
  inset: { paddingLeft: space.xs },
  line: { gap: 0, minHeight: TAP_TARGET },
  add: { gap: space.xs, paddingHorizontal: space.xs },
});
