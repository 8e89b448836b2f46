import { randomUUID } from "node:crypto";
import { createI18n } from "../../locales";
import { isDeciding } from "../../rules/stages";
import { createAppStore } from "../../store";
import { addRelease, changeRelease } from "../../store/releases";
import { saveTemplate } from "../../store/templates";
import { checkBackup, restoreBackup } from "../../util/backup/restore";
import { writeBackup } from "../../util/backup/writer";
import { releaseMarkdown } from "../../util/markdown/release";

export const RELEASE = {
  title: "Spring release",
  serviceName: "checkout",
  scheduledAt: "2099-01-15T10:00:00.000Z",
  risk: "medium",
  rollbackCriteria: "Errors above 1%",
};

// The answer that takes any action past its question.
export const SURE = { confirmed: true, reason: "Agreed" };

export const itemOf = (title, traits) => ({
  title,
  phase: "pre",
  level: "required",
  blocking: false,
  ...traits,
});

// A picked file over bytes in memory.
export const fileOf = (content) => {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
};

export const scratchInMemory = { keep: async (text) => async () => text };

const i18n = createI18n("en");

// Works a releaseStore through the app's own thunks, without screens.
export const createDriver = (releaseStore, overrides) => {
  const device = { now: () => new Date().toISOString(), newId: randomUUID, ...overrides };
  const { dispatch } = createAppStore({ releaseStore, device, i18n });
  const get = (id) => releaseStore.get("release", id);
  const act = (id, type, rest) => dispatch(changeRelease(id, { type, ...rest }));
  const idOf = async (id, title) => (await get(id)).items.find((item) => item.title === title).id;
  const onItem = async (id, type, titles, rest) => {
    const itemIds = await Promise.all([titles].flat().map((title) => idOf(id, title)));
    return act(id, type, { itemId: itemIds[0], itemIds, ...rest });
  };
  const advance = async (id, rest) =>
    act(id, "advance", { from: (await get(id)).release.stage, ...rest });
  const decide = (id, verdict, reason = "Checked", decider) =>
    act(id, "decide", { verdict, fields: { reason, decider }, confirmed: true });

  const create = async (fields, items = [], { templates = [], ...request } = {}) => {
    const id = device.newId();
    const templateIds = templates.map(({ template }) => template.id);
    await dispatch(addRelease({ id, fields: { ...RELEASE, ...fields }, templateIds, ...request }));
    if (items.length > 0) await act(id, "pasteItems", { items });
    return id;
  };

  // Takes the ordinary path, ticking every blocker on the way.
  const bringTo = async (id, stage) => {
    for (let record = await get(id); record.release.stage !== stage; record = await get(id)) {
      if (isDeciding(record)) {
        const open = record.items.filter((item) => item.blocking && item.status === "open");
        for (const item of open) await act(id, "cycleItem", { itemId: item.id });
        await decide(id, "go");
      }
      await advance(id, { confirmed: true, reason: "Accepted" });
    }
    return id;
  };

  const addMetric = async (id, fields, ...values) => {
    const metric = (await act(id, "saveMetric", { fields })).metrics.at(-1);
    for (const value of values) {
      await act(id, "addReading", {
        metricId: metric.id,
        fields: { value, recordedAt: device.now() },
      });
    }
    return metric;
  };

  const events = (id) => releaseStore.list("events", { releaseId: id, oldestFirst: true });
  const decisions = (id) => releaseStore.list("decisions", { releaseId: id });
  const markdown = async (id, language = "en") =>
    releaseMarkdown(i18n.getFixedT(language), await get(id), {
      decisions: await decisions(id),
      events: await events(id),
      now: device.now(),
    });

  const exportText = async () => {
    const parts = [];
    const exportedAt = "2027-01-01T00:00:00.000Z";
    await writeBackup(releaseStore, { exportedAt, write: (text) => parts.push(text) });
    return parts.join("");
  };

  return {
    releaseStore,
    dispatch,
    get,
    act,
    onItem,
    advance,
    decide,
    create,
    bringTo,
    createAt: async (stage, ...release) => bringTo(await create(...release), stage),
    addMetric,
    exportText,
    tick: (id, title, rest) => onItem(id, "cycleItem", title, rest),
    addCheckpoint: (id, label, dueOffsetMin, status = "pending") =>
      act(id, "saveCheckpoint", { fields: { label, dueOffsetMin, status } }),
    addTemplate: (name, phase, items) =>
      dispatch(
        saveTemplate(device.newId(), {
          name,
          phase,
          items: items.map((item) => ({ ...item, id: device.newId() })),
        }),
      ),
    events,
    decisions,
    markdown,
    importText: async (content) => {
      await restoreBackup(releaseStore, await checkBackup(fileOf(content), scratchInMemory));
    },
  };
};
