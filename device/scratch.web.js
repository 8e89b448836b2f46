// A browser keeps a Blob outside the heap, and frees it by itself.
export const openScratch = () => ({
  keep: async (text) => {
    const blob = new Blob([text]);
    return () => blob.text();
  },
  discard: () => {},
});
