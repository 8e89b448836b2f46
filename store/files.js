// Backups and Markdown, between the store and the phone's files.
import { Refusal } from "../rules/refusals";
import { LIMITS } from "../rules/values";
import { checkBackup, exceedsBackupLimit, restoreBackup } from "../util/backup/restore";
import { writeBackup } from "../util/backup/writer";
import { backupFileName, markdownFileName } from "../util/fileNames";
import { releaseMarkdown } from "../util/markdown/release";
import { allReplaced } from "./records";
import { settingsChanged } from "./settings";

const withProgress = async (dispatch, step, work) => {
  let shown;
  const onProgress = (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent !== shown) dispatch(settingsChanged({ backupTask: { step, percent } }));
    shown = percent;
  };
  onProgress(0);
  try {
    return await work(onProgress);
  } finally {
    dispatch(settingsChanged({ backupTask: null }));
  }
};

const offer = async (file) => {
  if (!(await file.offer())) throw new Refusal("sharingUnavailable");
};

export const shareMarkdown = (id) => async (dispatch, getState, services) => {
  const { releaseStore, device, i18n } = services;
  const [record, events] = await Promise.all([
    releaseStore.get("release", id),
    releaseStore.list("events", { releaseId: id, oldestFirst: true }),
  ]);
  const name = markdownFileName(record.release.title);
  const file = await device.exportFile(
    { folder: "markdown", name, mimeType: "text/markdown" },
    (write) => write(releaseMarkdown(i18n.t, record, events)),
  );
  await offer(file);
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
    const file = await device.pickFile();
    if (!file) return false;
    try {
      const checked = await withProgress(dispatch, "checking", (onProgress) =>
        checkBackup(file, onProgress),
      );
      const { exportedAt, counts } = checked;
      const present = await releaseStore.list("counts");
      if (!(await approve({ exportedAt, present, incoming: counts }))) return false;
      await withProgress(dispatch, "importing", (onProgress) =>
        restoreBackup(releaseStore, file, checked, onProgress),
      );
      dispatch(allReplaced());
      return true;
    } finally {
      file.discard();
    }
  };
