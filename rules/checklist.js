export const isDone = (item) => item.status === "done";
export const isBlocker = (item) => item.blocking && item.phase === "pre";
export const allowsNotApplicable = (item) => !item.blocking && item.level !== "required";

// Imported data can hold n/a where it is not allowed, and there it settles nothing.
export const isOutstanding = (item) =>
  item.status === "open" || (item.status === "na" && !allowsNotApplicable(item));

export const nextStatus = (item) => {
  if (item.status === "open") return "done";
  return isDone(item) && allowsNotApplicable(item) ? "na" : "open";
};

export const byPosition = (items) => [...items].sort((a, b) => a.position - b.position);
export const itemsOfPhase = (items, phase) => byPosition(items.filter((i) => i.phase === phase));

export const nextPosition = (items, phase) =>
  items.reduce(
    (next, item) => (item.phase === phase ? Math.max(next, item.position + 1) : next),
    0,
  );

export const progressOf = (items, phase) => {
  const own = items.filter((item) => item.phase === phase);
  return { settled: own.filter((item) => !isOutstanding(item)).length, total: own.length };
};

// Rows that keep their position keep their identity, so that they are not written again.
export const renumbered = (ordered) =>
  ordered.map((item, position) => (item.position === position ? item : { ...item, position }));

export const movedTo = (ordered, id, index) => {
  const others = ordered.filter((item) => item.id !== id);
  const place = Math.max(0, index);
  return [
    ...others.slice(0, place),
    ordered.find((item) => item.id === id),
    ...others.slice(place),
  ];
};
