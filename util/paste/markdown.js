// All that markdown-it reads: headings, code and comments, and the markup within a line.
import MarkdownIt from "markdown-it";
import frontMatter from "markdown-it-front-matter";
import { LIMITS } from "../../rules/values";

// Escapes and entities stay off, so that \\host\_new arrives as typed.
const parser = new MarkdownIt("zero", { html: true })
  .enable(["heading", "fence", "reference", "html_block"])
  .enable(["backticks", "emphasis", "link", "image", "html_inline"])
  .use(frontMatter, () => {});
// Addresses are only ever shown as text, so they stay as typed.
parser.normalizeLink = (address) => address;
// Otherwise a plain line such as "[DB]: backup" would be the definition of a link.
parser.validateLink = (address) => /[:/.#]/.test(address);

export const blockTokens = (text, links) => {
  const tokens = [];
  parser.block.parse(text, parser, links, tokens);
  return tokens;
};

const MARKUP = /[`[<]|\*\*/;

// In src/**/a and 2**8 the stars are text.
const isBold = (parts, open, next) =>
  !/[\w/\\]$/.test(parts[open - 1] ?? "") &&
  !/^[/\\]/.test(parts[open + 1]) &&
  !/^[\w/\\]/.test(next?.content ?? "");

// The text without its markup, and as `extras` the addresses and comments that it hid.
export const plainOf = (typed, links, { keepBackticks } = {}) => {
  // No item can hold a longer line, and unclosed markup is slow to read.
  if (typed.length > LIMITS.longText || !MARKUP.test(typed)) return { text: typed, extras: [] };
  const [parts, extras, opened] = [[], [], []];
  const tokens = parser.parseInline(typed, links)[0].children;
  tokens.forEach(({ type, content, markup, attrs }, index) => {
    if (attrs) extras.push(...attrs.map(([, value]) => value));
    if (type === "html_inline" && content.startsWith("<!--")) extras.push(content.slice(4, -3));
    else if (type === "html_inline" && /^<br\W*$/i.test(content)) parts.push("\n");
    else if (type === "code_inline" && keepBackticks) parts.push(markup + content + markup);
    else if (markup === "**" && type === "strong_open") opened.push(parts.push(markup) - 1);
    else if (markup === "**" && type === "strong_close") {
      const open = opened.pop();
      if (isBold(parts, open, tokens[index + 1])) parts[open] = "";
      else parts.push(markup);
    }
    // Only bold is surely decoration: a*b*c, __init__ and <version> carry meaning.
    else if (content || markup) parts.push(content || markup);
  });
  const text = parts.join("").trim();
  const shown = new Set(["", ...text.split(/\s+/), ...parts]);
  return { text, extras: extras.map((extra) => extra.trim()).filter((extra) => !shown.has(extra)) };
};
