export default {
  paste: {
    title: "Paste items",

    hint: "A Markdown checklist, or one item a line.",
    preview: "Preview",
    add: "Add items",
  },
};
