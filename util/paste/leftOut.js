// Gathers the lines that found no place, in groups that one tap can make into items.

// As in a runbook, whose steps are headings with commands under them.
const isStep = ({ heading, lines }) =>
  !!heading &&
  lines.some(({ kind }) => kind === "code") &&
  !lines.some(({ kind }) => kind === "entry");

// The lines of a group that become items. The rest of it then describes them.
const startsOf = (group) => {
  if (isStep(group)) return [group.heading];
  const outermost = (kind) =>
    group.lines.filter(
      (line) => line.kind === kind && (line.parent?.kind !== kind || line.parent.role),
    );
  const paragraphs = outermost("text").filter(({ gap }) => gap);
  const text = paragraphs.length > 1 ? paragraphs : outermost("text");
  const blocks = group.lines.filter(
    ({ kind }, i, all) => kind !== "code" || all[i - 1]?.kind !== "code",
  );
  return [outermost("entry"), text, blocks].find((found) => found.length > 0);
};

const isLeftOut = ({ role, shown, ofColumn }) =>
  !role || (role === "section" && !shown && !ofColumn);

// A heading names the group under it, and with nothing under it is itself a line.
export const leftOutOf = (lines) => {
  const groups = [];
  let group = null;
  lines.forEach((line, index) => {
    if (!isLeftOut(line)) {
      group = null;
      return;
    }
    const next = lines[index + 1];
    const isHeading = line.role === "section" && !line.details && !!next && !next.role;
    if (!group || isHeading || (line.role === "section" && !lines[index - 1].role)) {
      group = { at: line.at, heading: isHeading ? line : null, lines: [] };
      groups.push(group);
    }
    if (!isHeading) group.lines.push(line);
  });
  return groups.map((found) => ({
    at: found.at,
    heading: found.heading?.text ?? null,
    lines: found.lines.map(({ at, typed }) => ({ at, text: typed })),
    starts: startsOf(found).map(({ at }) => at),
    isStep: isStep(found),
  }));
};

const NUMBERED = /^(?:step|手順|ステップ)?\s*[\d０-９①-⑳]/i;

// The headings that one tap takes in together. Beside numbered ones, the others are examples.
export const stepsOf = (leftOut) => {
  const steps = leftOut.filter((group) => group.isStep);
  const numbered = steps.filter(({ heading }) => NUMBERED.test(heading));
  return (numbered.length > 1 ? numbered : steps).flatMap(({ starts }) => starts);
};
