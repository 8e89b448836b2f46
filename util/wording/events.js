import { describeChange } from "./changes";

export const eventHeadline = (t, { kind, subject, notable, titles = [] }) => {
  const key = kind === "readingAdded" && notable ? "breachAdded" : kind;
  return t(`event.${key}`, { subject, ...(kind.startsWith("items") && { count: titles.length }) });
};

// A change of these only repeats the headline when the thing is new or gone.
const NAMING_FIELDS = ["label", "name"];
const repeatsHeadline = ({ field, from, to }) =>
  NAMING_FIELDS.includes(field) && (from === null || to === null);

// An event's reason and changes, each as { label, from, to }. `outcome` is the release's shown
// outcome, which says more than the one that its closing event stored.
export const eventChanges = (t, { kind, reason, changes }, { outcome, timePattern }) => {
  const options = { showNone: /edited$/i.test(kind), timePattern };
  const truthful = (change) =>
    kind === "closed" && change.field === "outcome" ? { ...change, to: outcome } : change;
  return [
    ...(reason ? [{ label: t("field.reason"), from: null, to: reason }] : []),
    ...changes
      .filter((change) => !repeatsHeadline(change))
      .map((change) => describeChange(t, truthful(change), options)),
  ];
};
