import { formatTime } from "../time";

// A question from the rules as { title, text, confirmLabel }.
export const questionWords = (t, { code, detail }) => {
  const { subject, count, total, outcome, at, causes, remedy, recordsNoGo, waives } = detail;
  const values = {
    subject,
    count,
    total,
    outcome: outcome && t(`outcome.${outcome}`),
    time: at && formatTime(t, at),
  };
  const onlyOutdates = code === "outdateGo";
  const key = onlyOutdates
    ? `question.outdateGo.${causes[0].kind}`
    : `question.${waives ? "waive" : code}`;
  const paragraphs = [
    recordsNoGo && t("question.recordsNoGo"),
    !onlyOutdates && t(`${key}.text`, values),
    causes && t(`question.outdateGo.text.${remedy}`),
  ];
  return {
    title: t(`${key}.title`, values),
    text: paragraphs.filter(Boolean).join("\n"),
    confirmLabel: t(`${key}.confirm`, values),
  };
};
