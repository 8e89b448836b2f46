import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { colors, TAP_TARGET } from "../../../constants/tokens";
import { useDevice } from "../../../hooks/useDevice";
import { useWords } from "../../../hooks/useWords";
import { startOfMinute } from "../../../util/time";

// iOS's compact picker, which holds both the date and the time.
const DateTimeInput = ({ label, value, onChange }) => {
  const t = useWords();
  // A picker that is given a language ignores the phone's clock setting, unless the locale names it.
  const hours = useDevice().uses24HourClock() ? "h23" : "h12";
  return (
    <DateTimePicker
      mode="datetime"
      display="compact"
      themeVariant="light"
      accentColor={colors.primary}
      accessibilityLabel={label}
      locale={`${t("formats.locale")}@hours=${hours}`}
      value={new Date(value)}
      onValueChange={(event, date) => onChange(startOfMinute(date))}
      style={styles.picker}
    />
  );
};

export default DateTimeInput;

const styles = StyleSheet.create({
  picker: { alignSelf: "flex-start", minHeight: TAP_TARGET },
});
