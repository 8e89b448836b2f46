import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ChevronDown, ChevronUp } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space, TAP_TARGET } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import Icon from "../../UI/Icon";
import Tappable from "../../UI/Tappable";

// The title and the progress of one phase, which it folds away if it has `onFold`.
// It is `empty` when no row is shown under it.
const PhaseHeader = ({ id, phase, settled, total, empty, folded, onFold }) => {
  const t = useWords();
  const folding = onFold && total > 0 && { "aria-expanded": !folded, onPress: () => onFold(id) };
  const Line = folding ? Tappable : View;
  return (
    <View style={styles.header}>
      <Line style={[layout.row, styles.line]} {...folding}>
        <AppText variant="title" role="heading" aria-level={2} style={layout.fill}>
          {t(`phase.${phase}`)}
        </AppText>
        {total > 0 && (
          <AppText variant="label" muted>
            {t("item.progress", { settled, total })}
          </AppText>
        )}
        {folding && <Icon icon={folded ? ChevronDown : ChevronUp} />}
      </Line>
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
  header: { paddingLeft: space.xs },
  line: { minHeight: TAP_TARGET, paddingRight: 14 },
});
