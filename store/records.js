import { api } from "./api";
import { draftKey, dropDrafts } from "./drafts";

// Lists of releases are read again on coming into view, so that a tick costs them nothing.
const OUTDATED_BY_WRITE = { release: "events", template: "templates" };
const OUTDATED_BY_DELETE = { release: "releases", template: "templates" };

export const selectRelease = (state, id) =>
  api.endpoints.record.select({ kind: "release", id })(state).data;

const recordStored = (kind, id, value) =>
  api.util.upsertQueryEntries([{ endpointName: "record", arg: { kind, id }, value }]);

// `change(stored, context)` runs inside the store's queued write, on what is stored at that moment.
export const writeRecord = (kind, id, change) => async (dispatch, getState, services) => {
  const { releaseStore, device } = services;
  const record = await releaseStore.save(kind, id, (stored) =>
    change(stored, { now: device.now(), newId: device.newId, i18n: services.i18n }),
  );
  dispatch(recordStored(kind, id, record));
  dispatch(api.util.invalidateTags([OUTDATED_BY_WRITE[kind]]));
  return record;
};

export const deleteRecord =
  (kind, id) =>
  async (dispatch, getState, { releaseStore }) => {
    await releaseStore.delete(kind, id);
    dispatch(dropDrafts((key) => key.startsWith(draftKey(kind, id))));
    dispatch(recordStored(kind, id, null));
    dispatch(api.util.invalidateTags([OUTDATED_BY_DELETE[kind]]));
  };
