import { StyleSheet, View } from "react-native";
import { Trash } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space, tones } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { breaches, isPostdated } from "../../../rules/monitoring";
import { formatTime } from "../../../util/time";
import { dotted, measureText } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Badge from "../../UI/Badge";
import CardSlice from "../../UI/CardSlice";
import IconAction from "../../UI/IconAction";

// One reading. A breach is red, and says so.
const ReadingRow = ({ metric, reading, enteredBy, perform, readOnly }) => {
  const t = useWords();
  const breached = breaches(metric, reading);
  const measure = measureText(reading.value, metric.unit);
  return (
    <CardSlice style={styles.row}>
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <AppText
            variant="heading"
            color={breached ? tones.red.ink : undefined}
            style={layout.shrink}
          >
            {measure}
          </AppText>
          {breached && <Badge small tone="red" label={t("monitoring.breach")} />}
        </View>
        <AppText variant="caption" muted>
          {dotted(
            formatTime(t, reading.recordedAt),
            isPostdated(reading, enteredBy) && t("monitoring.postdated"),
          )}
        </AppText>
        {reading.note && <AppText variant="secondary">{reading.note}</AppText>}
      </View>
      {!readOnly && (
        <IconAction
          icon={Trash}
          label={t("monitoring.deleteReading", { subject: measure })}
          onPress={() => perform({ type: "deleteReading", id: reading.id })}
        />
      )}
    </CardSlice>
  );
};

export default ReadingRow;

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: 6 },
});
