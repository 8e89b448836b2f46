// Backups, between the store and the phone's files.
import { createSlice } from "@reduxjs/toolkit";
import { Refusal } from "../rules/refusals";
import { LIMITS } from "../rules/values";
import { exceedsBackupLimit } from "../util/backup/reader";
import { checkBackup, restoreBackup } from "../util/backup/restore";
import { writeBackup } from "../util/backup/writer";
import { backupFileName } from "../util/fileNames";
import { ALL_TAGS, api } from "./api";
import { dropDraftsUnder } from "./drafts";
import { offer } from "./sharing";

// `task` is { step, percent } while an export or an import runs.
export const backupSlice = createSlice({
  name: "backup",
  initialState: { task: null },
  reducers: { taskChanged: (state, { payload: task }) => ({ task }) },
});

const { taskChanged } = backupSlice.actions;

const withProgress = async (dispatch, step, work) => {
  let shown;
  const onProgress = (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent !== shown) dispatch(taskChanged({ step, percent }));
    shown = percent;
  };
  onProgress(0);
  try {
    return await work(onProgress);
  } finally {
    dispatch(taskChanged(null));
  }
};

export const exportBackup =
  () =>
  async (dispatch, getState, { releaseStore, device }) => {
    const exportedAt = device.now();
    const target = {
      folder: "backup",
      name: backupFileName(exportedAt),
      mimeType: "application/json",
    };
    const file = await withProgress(dispatch, "exporting", (onProgress) =>
      device.exportFile(target, (write) =>
        writeBackup(releaseStore, { exportedAt, write, onProgress }),
      ),
    );
    await offer(file);
    if (exceedsBackupLimit(file.size)) {
      throw new Refusal("exportPastLimit", { max: LIMITS.backupMegabytes });
    }
  };

// `approve(preview)` asks the user. Resolves to whether the data was replaced.
export const importBackup =
  (approve) =>
  async (dispatch, getState, { releaseStore, device }) => {
    const scratch = device.openScratch();
    const file = await device.pickFile();
    if (!file) return false;
    try {
      const checked = await withProgress(dispatch, "checking", (onProgress) =>
        checkBackup(file, scratch, onProgress),
      );
      const { exportedAt, counts } = checked;
      const present = await releaseStore.list("counts");
      if (!(await approve({ exportedAt, present, incoming: counts }))) return false;
      await withProgress(dispatch, "importing", async (onProgress) => {
        await restoreBackup(releaseStore, checked, onProgress);
        dispatch(dropDraftsUnder(""));
        dispatch(api.util.invalidateTags(ALL_TAGS));
      });
      return true;
    } finally {
      file.discard();
      scratch.discard();
    }
  };
