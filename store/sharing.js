// A release leaves the app as a Markdown file, or as a few lines on the clipboard.
import { keepingPlainStrings } from "../locales";
import { Refusal } from "../rules/refusals";
import { markdownFileName } from "../util/fileNames";
import { releaseMarkdown } from "../util/markdown/release";
import { decisionSummary, rollbackSummary } from "../util/summaries";

export const offer = async (file) => {
  if (!(await file.offer())) throw new Refusal("sharingUnavailable");
};

export const shareMarkdown = (id) => async (dispatch, getState, services) => {
  const { releaseStore, device, i18n } = services;
  const [record, decisions, events] = await Promise.all([
    releaseStore.get("release", id),
    releaseStore.list("decisions", { releaseId: id }),
    releaseStore.list("events", { releaseId: id, oldestFirst: true }),
  ]);
  const t = keepingPlainStrings(i18n.t);
  const name = markdownFileName(record.release.title);
  const file = await device.exportFile(
    { folder: "markdown", name, mimeType: "text/markdown" },
    (write) => write(releaseMarkdown(t, record, { decisions, events, now: device.now() })),
  );
  await offer(file);
};

export const copyDecisionSummary =
  (record, decisionId) =>
  async (dispatch, getState, { releaseStore, device, i18n }) => {
    const decision = await releaseStore.get("decision", decisionId);
    await device.copyText(decisionSummary(i18n.t, record, decision, device.now()));
  };

export const copyRollbackSummary =
  (record) =>
  (dispatch, getState, { device, i18n }) =>
    device.copyText(rollbackSummary(i18n.t, record, device.now()));
