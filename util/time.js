import dayjs from "dayjs";
import "dayjs/locale/ja";

// `pattern` names one of the locale's formats: dateTime, zoned, day or clock.
export const formatTime = (t, time, pattern = "dateTime") =>
  dayjs(time)
    .locale(t("formats.locale"))
    .format(t(`formats.${pattern}`));

// Counted in elapsed time, which stays right in the hour that a clock change repeats.
export const nextFullHour = (now) => {
  const local = dayjs(now);
  const intoHour = (local.minute() * 60 + local.second()) * 1000 + local.millisecond();
  return local.add(3_600_000 - intoHour, "millisecond").toISOString();
};

export const isSameDay = (a, b) => dayjs(a).isSame(b, "day");
