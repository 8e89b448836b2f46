// A draft's key is the path to its form, such as release/<id>/items/<id>/note/. So all the drafts
// of a record, or inside an editor, are those whose keys start with its own.
export const draftKey = (...path) => `${path.join("/")}/`;

export const keysUnder = (drafts, key) => Object.keys(drafts).filter((one) => one.startsWith(key));

// The drafts for items, checkpoints and metrics that the release no longer has.
export const orphanedKeys = (drafts, record) =>
  keysUnder(drafts, draftKey("release", record.release.id)).filter((key) => {
    const [, , list, rowId] = key.split("/");
    return Array.isArray(record[list]) && !record[list].some(({ id }) => id === rowId);
  });

// A typed reason is for one action on certain things, so its key names them all.
export const reasonKey = (drafts, releaseId, { type, fields, itemIds }, question) => {
  if (!itemIds) return draftKey("release", releaseId, question);
  const ofFirstItem = draftKey("release", releaseId, "items", itemIds[0], question);
  // Database version 2 kept no more than this about a reason, and such a draft still opens.
  if (drafts[ofFirstItem]) return ofFirstItem;
  return ofFirstItem + draftKey(JSON.stringify([type, fields, itemIds]));
};
