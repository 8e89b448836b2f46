// Finds the headings of plain text: underlined, in bold, in 【】, or after a mark such as ■.
import { namesOnlyATime } from "../meaning";
import { endsInColon, isListed } from "./split";

// Markdown's own headings rank 1 to 6, and a heading holds those of a higher number.
export const RANK = { bracketed: 7, marked: 8, bold: 9, label: 10, row: 11, column: 12 };

const BRACKETED = /^(?:【([^【】]+)】|＜([^＜＞]+)＞|[=-]{2,} ?([^=-].{0,80}?) ?[=-]{2,})[:：]?$/;
const BOLD = /^(?:\*\*([^*/][^*]*)\*\*|__([^_]+ [^_ ]+)__)[:：]?$/;
const HEADING_MARKS = ["■", "◆", "▼"];

// Under the last of several plain lines, dashes are only a divider, unless they fit that line.
const isUnderlined = (line, previous, next) =>
  next?.kind === "rule" &&
  !next.gap &&
  (next.typed[0] !== "-" ||
    line.gap ||
    previous?.kind !== "text" ||
    (next.typed.length > 3 && Math.abs(next.typed.length - line.typed.length) < 2));

// ■ is a bullet or a ticked box too. It heads sections if most such lines have something under them.
const headsSections = (lines, mark) => {
  const followers = lines.flatMap(({ bullet }, i) => (bullet === mark ? [lines[i + 1]] : []));
  const bare = followers.filter((next) => !next || next.bullet === mark);
  return bare.length * 3 < followers.length;
};

export const withHeadings = (lines) => {
  const bullets = new Set(lines.map(({ bullet }) => bullet));
  const marks = HEADING_MARKS.filter((mark) => bullets.has(mark) && headsSections(lines, mark));
  const hasEmptySquares = lines.some(({ typed }) => typed[0] === "□");

  const changeOf = (line, index) => {
    if (line.kind === "entry") {
      if (marks.includes(line.bullet)) return { kind: "heading", rank: RANK.marked };
      if (line.bullet === "■" && hasEmptySquares) return { kind: "box" };
    }
    if (line.kind !== "text") return null;
    const next = lines[index + 1];
    const [bracketed, bold] = [BRACKETED.exec(line.text), BOLD.exec(line.text)];
    const text = (bracketed ?? bold)?.slice(1).find(Boolean) ?? line.text;
    if (isUnderlined(line, lines[index - 1], next)) {
      return { kind: "heading", text, rank: { "=": 1, "-": 2 }[next.typed[0]] ?? 3 };
    }
    if (bracketed) return { kind: "heading", text, rank: RANK.bracketed };
    // Over a command or a sentence, "**Expected:**" is part of a step.
    const leadsList = !!next && (isListed(next) || !!next.table);
    if (bold && (leadsList || !endsInColon(line)))
      return { kind: "heading", text, rank: RANK.bold };
    return leadsList && namesOnlyATime(text) ? { kind: "heading", rank: RANK.label } : null;
  };
  return lines.flatMap((line, index) => {
    if (line.kind === "rule") return [];
    const change = changeOf(line, index);
    return change ? { ...line, ...change } : line;
  });
};
