// Reads markdown-it's inline tokens as plain lines, each with the link addresses that it held.
export const linesOfInline = (tokens) => {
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
