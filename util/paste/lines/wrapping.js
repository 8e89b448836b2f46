// Joins the lines of a sentence that was wrapped.
import { endsMidPhrase, isCommandAfter, readsAsSentence } from "./commands";
import { isListed } from "./split";

const UNSPACED_SCRIPT = /[\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF]/;
const FINISHED = /(?:[.:!?。：！？）るす]|こと|確認|\*\*)$/;
// A remark, a result, an address or "Owner: Ops" starts a line of its own.
const NEW_START = /^(?:[※→$#<✅✔✓❌]|\w+:\/\/|(?![a-z])[^\s:：]{1,12}(?:：|:\** ))/;
const FULL_WIDTH = 60;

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

// A Japanese character is two columns wide.
const widthOf = (text) => text.length + text.split(UNSPACED_SCRIPT).length - 1;

const continues = (first, previous, line) => {
  if (line.kind !== "text" || line.gap || first.table || line.quote !== first.quote) return false;
  const isInBrackets = previous.text.lastIndexOf("(") > previous.text.lastIndexOf(")");
  if (FINISHED.test(previous.text.slice(-2)) && !isInBrackets) return false;
  if (NEW_START.test(line.text) || isCommandAfter(previous, line)) return false;
  const isLowerCase = /^[a-z]/.test(line.text);
  const goesOn = isLowerCase && readsAsSentence(line.text);
  const brokeOff =
    !previous.text || endsMidPhrase(previous.text) || widthOf(previous.typed) >= FULL_WIDTH;
  if (isListed(first)) return brokeOff || goesOn;
  // Plain lines may be an item each, so they need more to go on.
  const opensSentence = first.kind === "text" && /^[A-Z]/.test(first.text);
  return opensSentence && isLowerCase && (brokeOff || (goesOn && line.indent > first.indent));
};

export const withWrappedJoined = (lines) => {
  const runs = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run && continues(run[0], run.at(-1), line)) run.push(line);
    else runs.push([line]);
  }
  const joined = (run) => ({
    ...run[0],
    text: joinWrapped(run.map(({ text }) => text)),
    typed: joinWrapped(run.map(({ typed }) => typed)),
  });
  return runs.map((run) => (run.length > 1 ? joined(run) : run[0])).filter(({ text }) => text);
};
