// Joins the lines of a sentence that was wrapped.
const UNSPACED_SCRIPT = /[\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF]/;
const FINISHED = /(?:[.:!?。：！？）るす]|こと|確認|\*\*)$/;
const UNFINISHED = /[,、をにがはのてで]$/;
// A remark, a command, an address or "Owner: Ops" starts a line of its own.
const NEW_START = /^(?:[※→$#<]|\w+:\/\/|[^\s:：]{1,12}(?:：|:\** ))/;
const FULL_LINE = 60;

export const joinWrapped = (parts) =>
  parts
    .map((part) => part.trim())
    .filter(Boolean)
    .map((part, index, all) => {
      const previous = all[index - 1]?.slice(-1);
      const tight = !previous || (UNSPACED_SCRIPT.test(previous) && UNSPACED_SCRIPT.test(part[0]));
      return tight ? part : ` ${part}`;
    })
    .join("");

const continues = (first, previous, line) => {
  if (line.kind !== "text" || line.gap || first.cells || line.quote !== first.quote) return false;
  if (FINISHED.test(previous.text.slice(-2)) || NEW_START.test(line.text)) return false;
  const [isIndented, isLowerCase] = [line.indent > first.indent, /^[a-z]/.test(line.text)];
  const brokeOff = previous.typed.length >= FULL_LINE || UNFINISHED.test(previous.text.slice(-1));
  if (first.kind === "box" || first.kind === "entry") return isIndented || isLowerCase || brokeOff;
  // Plain lines may be an item each, so they need more to go on.
  return (
    first.kind === "text" && /^[A-Z]/.test(first.text) && isLowerCase && (isIndented || brokeOff)
  );
};

export const withWrappedJoined = (lines) => {
  const runs = [];
  for (const line of lines) {
    const run = runs[runs.length - 1];
    if (run && continues(run[0], run[run.length - 1], line)) run.push(line);
    else runs.push([line]);
  }
  const joined = (run) => ({
    ...run[0],
    text: joinWrapped(run.map(({ text }) => text)),
    typed: joinWrapped(run.map(({ typed }) => typed)),
  });
  return runs.map((run) => (run.length > 1 ? joined(run) : run[0])).filter(({ text }) => text);
};
