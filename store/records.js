import { draftKey, keysUnder, orphanedKeys } from "../util/draftKeys";
import { api } from "./api";
import { draftsDropped, dropDraftsUnder } from "./drafts";

// Lists of releases are read again on coming into view, so that a tick costs them nothing.
const OUTDATED_BY_WRITE = { release: "events", template: "templates" };
const OUTDATED_BY_DELETE = { release: "releases", template: "templates" };

const recordStored = (kind, id, value) =>
  api.util.upsertQueryEntries([{ endpointName: "record", arg: { kind, id }, value }]);

// `change(stored, context)` runs inside the store's queued write, on what is stored at that moment.
// The drafts of the forms in `formKeys` go in the same transaction, so none is ever saved twice.
export const writeRecord =
  (kind, id, change, formKeys = []) =>
  async (dispatch, getState, { releaseStore, device, i18n }) => {
    let spentDrafts;
    const record = await releaseStore.save(kind, id, (stored) => {
      const next = change(stored, { now: device.now(), newId: device.newId, i18n });
      const { drafts } = getState();
      spentDrafts = [
        ...formKeys.flatMap((key) => keysUnder(drafts, key)),
        ...(kind === "release" ? orphanedKeys(drafts, next) : []),
      ];
      return spentDrafts.length > 0 ? { ...next, spentDrafts } : next;
    });
    dispatch(recordStored(kind, id, record));
    if (spentDrafts.length > 0) dispatch(draftsDropped(spentDrafts));
    dispatch(api.util.invalidateTags([OUTDATED_BY_WRITE[kind]]));
    return record;
  };

export const deleteRecord =
  (kind, id) =>
  async (dispatch, getState, { releaseStore }) => {
    await releaseStore.delete(kind, id);
    dispatch(dropDraftsUnder(draftKey(kind, id)));
    dispatch(recordStored(kind, id, null));
    dispatch(api.util.invalidateTags([OUTDATED_BY_DELETE[kind]]));
  };
