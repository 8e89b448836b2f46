import dayjs from "dayjs";

// `pattern` names one of the locale's formats, in which LT stands for the phone's clock.
export const formatTime = (t, time, pattern = "dateTime") =>
  dayjs(time)
    .locale(t("formats.locale"))
    .format(t(`formats.${pattern}`).replace("LT", t("phone:clock")));

// Counted in elapsed time, which stays right in the hour that a clock change repeats.
export const nextFullHour = (now) => {
  const local = dayjs(now);
  const intoHour = (local.minute() * 60 + local.second()) * 1000 + local.millisecond();
  return local.add(3_600_000 - intoHour, "millisecond").toISOString();
};

// Whole weeks later, until it is in the future. At the same local time, across a clock change too.
export const weeksAfter = (time, now) => {
  let weeks = Math.max(1, dayjs(now).diff(time, "week"));
  while (!dayjs(time).add(weeks, "week").isAfter(now)) weeks += 1;
  return dayjs(time).add(weeks, "week").toISOString();
};

export const startOfMinute = (time) => new Date(new Date(time).setUTCSeconds(0, 0)).toISOString();

export const localDayOf = (time) => new Date(time).toDateString();

// As short as stays clear: no date on the day `today`, and the year only if it differs.
export const briefTime = (t, time, today, patternToday = "clock") => {
  const day = localDayOf(time);
  if (day === today) return formatTime(t, time, patternToday);
  return formatTime(t, time, day.slice(-4) === today.slice(-4) ? "inYear" : "dateTime");
};
