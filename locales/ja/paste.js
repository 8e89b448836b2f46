export default {
  paste: {
    title: "貼り付けて追加",

    hint: "Markdownのチェックリスト、または1行に1項目。",
    preview: "プレビュー",
    add: "まとめて追加",
  },
};
