import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import ProgressBar from "../../UI/ProgressBar";

// The title and the progress of one phase. It is `empty` when no row is shown under it.
const PhaseHeader = ({ phase, settled, total, empty }) => {
  const t = useWords();
  const title = t(`phase.${phase}`);
  return (
    <View style={styles.header}>
      <View style={[layout.wrap, styles.line]}>
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        {total > 0 && (
          <>
            <View style={layout.fill}>
              <ProgressBar label={title} value={settled} max={total} />
            </View>
            <AppText variant="label" muted>
              {t("item.progress", { settled, total })}
            </AppText>
          </>
        )}
      </View>
      {empty && (
        <AppText variant="secondary" muted>
          {t(total > 0 ? "filter.none" : `item.empty.${phase}`)}
        </AppText>
      )}
    </View>
  );
};

export default memo(PhaseHeader);

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.xs, paddingTop: space.md, paddingBottom: space.sm },
  line: { gap: 0, columnGap: space.md },
});
