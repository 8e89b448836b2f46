export const FORMAT_VERSION = 1;

// Streams the store into `write`, a page of rows at a time and one row a line.
export const writeBackup = async (releaseStore, { exportedAt, write, onProgress }) => {
  const counts = await releaseStore.list("counts");
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  let written = 0;
  let openTable = null;

  await write(`{"formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}"`);
  await releaseStore.exportAll(async ({ table, json, count }) => {
    if (table !== openTable) await write(`${openTable ? "\n]" : ""},\n"${table}":[\n${json}`);
    else if (count > 0) await write(`,\n${json}`);
    openTable = table;
    written += count;
    onProgress?.(total === 0 ? 1 : written / total);
  });
  await write("\n]}\n");
};
