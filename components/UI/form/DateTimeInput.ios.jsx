import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, TAP_TARGET } from "../../../constants/tokens";

// iOS's compact picker, which holds both the date and the time.
const DateTimeInput = ({ label, value, onChange }) => {
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      mode="datetime"
      display="compact"
      themeVariant="light"
      accentColor={colors.primary}
      accessibilityLabel={label}
      locale={i18n.language}
      value={new Date(value)}
      onValueChange={(event, date) => onChange(dayjs(date).startOf("minute").toISOString())}
      style={styles.picker}
    />
  );
};

export default DateTimeInput;

const styles = StyleSheet.create({
  picker: { alignSelf: "flex-start", minHeight: TAP_TARGET },
});
