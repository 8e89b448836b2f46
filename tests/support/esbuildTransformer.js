// For code that needs no Babel plugin. Babel takes half a minute over it in a fresh clone.
const { createHash } = require("node:crypto");
const { transformSync, version } = require("esbuild");

exports.createTransformer = (options) => ({
  getCacheKey: (source, file) =>
    createHash("sha1")
      .update(JSON.stringify([version, options, file, source]))
      .digest("hex"),
  process: (source, file) =>
    transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? "jsx",
      sourcefile: file,
      format: "cjs",
      jsx: "automatic",
      ...options,
    }),
});
