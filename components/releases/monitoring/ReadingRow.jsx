import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Trash, Warning } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, space, tones } from "../../../constants/tokens";
import { breaches } from "../../../rules/monitoring";
import { formatTime } from "../../../util/time";
import { measureText } from "../../../util/wording";
import AppText from "../../UI/AppText";
import Badge from "../../UI/Badge";
import IconAction from "../../UI/IconAction";

// One reading. A breach is red, and says so.
const ReadingRow = ({ metric, reading, onDelete }) => {
  const { t } = useTranslation();
  const breached = breaches(metric, reading);
  const measure = measureText(reading.value, metric.unit);
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <AppText
            variant="heading"
            color={breached ? tones.red.ink : undefined}
            style={layout.shrink}
          >
            {measure}
          </AppText>
          {breached && <Badge small tone="red" icon={Warning} label={t("monitoring.breach")} />}
        </View>
        <AppText variant="caption" muted>
          {formatTime(t, reading.recordedAt)}
        </AppText>
        {reading.note && <AppText variant="secondary">{reading.note}</AppText>}
      </View>
      {onDelete && (
        <IconAction
          icon={Trash}
          label={t("monitoring.deleteReading", { subject: measure })}
          onPress={onDelete}
        />
      )}
    </View>
  );
};

export default ReadingRow;

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, borderTopColor: colors.divider, borderTopWidth: 1 },
});
