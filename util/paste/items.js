// Turns a pasted Markdown checklist, or plain lines, into item titles and descriptions.
import MarkdownIt from "markdown-it";
import frontMatter from "markdown-it-front-matter";
import { Refusal } from "../../rules/refusals";
import { cleanText, fitsIn, shorten } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { linesOfBlock } from "./lines";

// Underlined headings are off, or a rule under plain lines would swallow them.
const parser = new MarkdownIt({ html: true, linkify: true })
  .use(frontMatter, () => {})
  .disable(["lheading"]);
// Addresses are only ever shown as text, so they stay as typed.
parser.normalizeLink = parser.normalizeLinkText = (address) => address;
// Otherwise a plain line such as "[DB]: backup" would vanish as the definition of a link.
parser.validateLink = (address) => /[:/.#]/.test(address);
// Only with a scheme is it an address: deploy.sh is a file.
parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });

const BOX = /^(?:[-*+・]\s*)?\[[ xX\u3000]?\]/;
const BULLET = /^[・･□■☐☑☒•●◦]\s*/;
const UNSPACED_SCRIPT = /[\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF]/;

// Undoes what copying does: odd spaces, and an indent that would make the whole text a code block.
const tidied = (text) => {
  const lines = text
    .replace(/\uFEFF/g, "")
    .replace(/\u00A0/g, " ")
    .replace(/^[ \t\u3000]+/gm, (indent) => indent.replace(/\u3000/g, "  "))
    .replace(/^([ \t]*(?:[-*+]|\d{1,9}\.))\u3000/gm, "$1 ")
    .split(/\r\n?|\n/);
  const indents = lines.map((line) => line.search(/\S/)).filter((indent) => indent >= 0);
  const shared = indents.reduce((least, indent) => Math.min(least, indent), Infinity);
  const body = lines
    .map((line) => line.slice(shared))
    .join("\n")
    .replace(/^\n+/, "");
  // The plugin takes any leading rule for front matter, and would swallow the tasks under it.
  const hasFrontMatter = /^---.*\n(\s|#.*\n)*[\w-]+:/.test(body) && body.includes("\n---");
  return hasFrontMatter ? body : `\n${body}`;
};

const joinWrapped = (parts) =>
  parts
    .map((part, index) => {
      const previous = parts[index - 1]?.slice(-1);
      const tight = !previous || (UNSPACED_SCRIPT.test(previous) && UNSPACED_SCRIPT.test(part[0]));
      return tight ? part : ` ${part}`;
    })
    .join("");

// Every list entry and loose line, in order, as { inList, lines, notes }.
const candidatesOf = (tokens) => {
  const candidates = [];
  const openEntries = [];
  const begin = (inList) => {
    candidates.push({ inList, lines: [], notes: [] });
    return candidates[candidates.length - 1];
  };
  tokens.forEach((token, index) => {
    if (token.type === "list_item_open") openEntries.push(begin(true));
    if (token.type === "list_item_close") openEntries.pop();
    let entry = openEntries[openEntries.length - 1];
    const lines = linesOfBlock(tokens, index, !!entry);
    let target = entry?.lines.length > 0 ? "notes" : "lines";
    for (const line of lines.filter(({ text }) => text)) {
      // A box on a wrapped line is a task that was indented too far to count as nested.
      if (entry?.lines.length > 0 && BOX.test(line.text)) [entry, target] = [begin(true), "lines"];
      (entry ?? begin(false))[target].push(line);
    }
  });
  return candidates.filter(({ lines }) => lines.length > 0);
};

const itemOf = ({ lines, notes }) => {
  const joined = joinWrapped(lines.map(({ text }) => text));
  const whole = cleanText(joined.replace(BOX, "").replace(BULLET, ""));
  const title = shorten(whole, LIMITS.name);
  const links = new Set([...lines, ...notes].flatMap((line) => line.links));
  const parts = [...(title === whole ? [] : [whole]), ...notes.map(({ text }) => text), ...links];
  return { title, description: cleanText(parts.join("\n")) || null };
};

export const parsePastedItems = (text) => {
  if (!fitsIn(text, LIMITS.pastedText))
    throw new Refusal("pasteTooLong", { max: LIMITS.pastedText });
  const candidates = candidatesOf(parser.parse(tidied(text), {}));
  const tasks = candidates.filter(({ lines }) => BOX.test(lines[0].text));
  const entries = candidates.filter(({ inList }) => inList);
  const chosen = [tasks, entries].find((found) => found.length > 0) ?? candidates;
  const items = chosen.map(itemOf).filter(({ title }) => title);

  if (items.length === 0) throw new Refusal("nothingToPaste");
  if (items.length > LIMITS.pastedItems)
    throw new Refusal("tooManyItems", { max: LIMITS.pastedItems });
  const overlong = items.findIndex(
    ({ description }) => !fitsIn(description ?? "", LIMITS.longText),
  );
  if (overlong >= 0)
    throw new Refusal("entryTooLong", { place: overlong + 1, max: LIMITS.longText });
  return items;
};
