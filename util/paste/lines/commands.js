// Tells commands from sentences, and makes code of those that have no fence around them.
import { asCode, isListed } from "./split";

const LINKING_WORD =
  /^(?:the|an?|and|or|but|of|to|for|with|from|by|as|at|that|is|are|be|has|have|was|not|only|if|when|then|after|before|until)$/;
const SHELL_WORD = /^(?:--?\w|[.~]*\/|[$|>]|&&|\*$)|^\w+=|\.sh$|\\$/;
const PROGRAM = /^(?:sudo|cd|git|make|npm|yarn|docker|helm|ssh|curl|\w+ctl) /;

const isSentenceWord = (word) => LINKING_WORD.test(word) || /^(?:in|on|it|[a-z]+[,.])$/.test(word);

export const readsAsSentence = (text) => text.split(" ").some(isSentenceWord);

export const endsMidPhrase = (text) =>
  /[,、をにがはのてで]$/.test(text.slice(-1)) ||
  LINKING_WORD.test(text.slice(text.lastIndexOf(" ") + 1));

// The first telling word decides: "rm -rf the-cache" is a command, and "files in /tmp" is not.
export const isCommand = (text) => {
  if (!/^(?:[a-z$./~]|[A-Z_]+=)/.test(text)) return /^`[^`]+`$/.test(text);
  const telling = text.split(" ").find((word) => SHELL_WORD.test(word) || isSentenceWord(word));
  return telling ? SHELL_WORD.test(telling) : PROGRAM.test(text);
};

// A sentence can be wrapped just before a path.
export const isCommandAfter = (previous, { text, gap }) =>
  isCommand(text) && (gap || !endsMidPhrase(previous.text) || !readsAsSentence(text));

// An indented # line is a command's comment, unless a list stands level with it or under it.
const commentsAmong = (lines, isIndented) => {
  const comments = new Set();
  let listIndent = -1;
  for (const line of [...lines].reverse()) {
    if (isListed(line)) listIndent = line.indent;
    const hasHash = line.kind === "heading" && line.typed[0] === "#";
    if (hasHash && isIndented(line) && line.indent > listIndent) comments.add(line);
  }
  return comments;
};

export const withCommands = (lines) => {
  const margin = lines.reduce((least, { indent }) => Math.min(least, indent), Infinity);
  const isIndented = ({ indent }) => indent > margin + 1;
  const comments = commentsAmong(lines, isIndented);

  const opensBlock = (line, previous) => {
    const { text, gap } = line;
    if (comments.has(line) || text.startsWith("$ ")) return true;
    if (!isIndented(line) || line.quote) return false;
    return isCommandAfter(previous, line) || (gap && /^[a-z]/.test(text) && !readsAsSentence(text));
  };

  let first = null;
  return lines.map((line, index) => {
    const mayBeCode = line.kind === "text" || comments.has(line);
    if (!mayBeCode || line.gap || !isIndented(line) || line.indent < first?.indent) first = null;
    if (mayBeCode && !first && opensBlock(line, lines[index - 1] ?? line)) first = line;
    return first ? asCode(line, first) : line;
  });
};
