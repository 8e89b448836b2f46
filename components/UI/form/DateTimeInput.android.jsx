import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { StyleSheet } from "react-native";
import { Calendar } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { formatTime, startOfMinute } from "../../../util/time";
import ActionArea from "../ActionArea";
import AppText from "../AppText";
import Icon from "../Icon";

// Resolves to null when the dialog is dismissed.
const pick = (options) =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );

// Android has no combined picker, so the date opens first and then the time.
// The dialogs take their 12 or 24 hours, and the calendar's language, from the phone.
const DateTimeInput = ({ label, value, onChange }) => {
  const t = useWords();
  const shown = formatTime(t, value);

  const pickBoth = async () => {
    const negativeButton = { label: t("common.cancel") };
    const day = await pick({ mode: "date", value: new Date(value), negativeButton });
    const time = day && (await pick({ mode: "time", value: day, negativeButton }));
    if (!time) return;
    const picked = dayjs(day).hour(time.getHours()).minute(time.getMinutes());
    onChange(startOfMinute(picked));
  };

  return (
    <ActionArea
      aria-label={`${label}, ${shown}`}
      onPress={pickBoth}
      style={[layout.row, styles.box]}
    >
      <AppText style={layout.fill}>{shown}</AppText>
      <Icon icon={Calendar} />
    </ActionArea>
  );
};

export default DateTimeInput;

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.lg,
    borderColor: colors.border,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
});
