// Reads markdown-it's tokens as plain lines, each with the link addresses that it held.
const linesOfInline = (tokens) => {
  const lines = [{ text: "", links: [] }];
  for (const token of tokens) {
    const line = lines[lines.length - 1];
    switch (token.type) {
      case "softbreak":
      case "hardbreak":
        lines.push({ text: "", links: [] });
        break;
      case "link_open":
        line.links.push(token.attrGet("href"));
        break;
      case "image":
        line.links.push(token.attrGet("src"));
        line.text += token.content;
        break;
      case "link_close":
        break;
      case "html_inline":
        // Placeholders such as <version> look like tags, and are kept.
        if (!token.content.startsWith("<!--")) line.text += token.content;
        break;
      case "text":
      case "code_inline":
        line.text += token.content;
        break;
      default:
        // Only bold is surely decoration: a*b*c, __init__ and ~~dropped~~ carry meaning.
        if (token.markup !== "**") line.text += token.markup;
    }
  }
  return lines.map(({ text, links }) => ({ text: text.trim(), links }));
};

const linesOfHtml = (html) =>
  html
    .replace(/<!--[^]*?(-->|$)/g, "")
    .split("\n")
    .map((text) => ({ text: text.trim(), links: [] }));

const lineOfTableRow = (tokens, start) => {
  const cells = [];
  for (let at = start; tokens[at].type !== "tr_close"; at += 1) {
    if (tokens[at].children) cells.push(...linesOfInline(tokens[at].children));
  }
  const text = cells
    .map((cell) => cell.text)
    .filter(Boolean)
    .join(" · ");
  return { text, links: cells.flatMap((cell) => cell.links) };
};

// The lines that the block token at `index` holds. Code, table heads and loose headings hold none.
export const linesOfBlock = (tokens, index, inList) => {
  const [{ type, content }, next] = [tokens[index], tokens[index + 1]];
  if (type === "paragraph_open" || (type === "heading_open" && inList))
    return linesOfInline(next.children);
  if (type === "tr_open" && next.type === "td_open") return [lineOfTableRow(tokens, index)];
  return type === "html_block" ? linesOfHtml(content) : [];
};
