// The two places where a story can be played. Each works on the release that it last opened.
import { planSave } from "../../data/savePlan";
import { createI18n, keepingPlainStrings } from "../../locales";
import { applyAction } from "../../rules/actions";
import { createRelease, duplicateRelease } from "../../rules/actions/create";
import { isCardItem } from "../../rules/cards";
import { savedTemplate } from "../../rules/templates";
import { releaseMarkdown } from "../../util/markdown/release";

// Looking up the same few labels would otherwise take a sixth of a story's time.
export const t = keepingPlainStrings(createI18n("en").t);

// The rules and the stored rows' schemas alone, which is fast enough for thousands of stories.
export const rulesDesk = ({ now, newId }) => {
  let view;
  const context = () => ({ now: now(), newId, summarize: ({ kind }) => kind });
  const save = (after) => {
    if (after === view.record) return;
    const { record, writes } = planSave("release", view.record, after);
    const grown = (list) =>
      view[list].concat(writes.find(({ table }) => table === list)?.put ?? []);
    const { items, decisions, goSnapshot, ...parts } = record;
    const outline = {
      ...parts,
      cardItems: items.filter(isCardItem),
      lastDecision: decisions.at(-1),
      lastGo: decisions.findLast(({ verdict }) => verdict === "go"),
    };
    view = { record, outline, decisions: grown("decisions"), events: grown("events") };
  };
  return {
    addTemplate: (name, phase, inputs) => {
      const items = inputs.map((item) => ({ ...item, id: newId() }));
      return savedTemplate(null, newId(), { name, phase, items }, context());
    },
    open: (request) => {
      const make = request.source ? duplicateRelease : createRelease;
      view = { record: null, decisions: [], events: [] };
      save(make({ id: newId(), ...request }, context()));
    },
    act: (action) => save(applyAction(view.record, action, context())),
    overwrite: (change) => save(change(view.record)),
    reimport: () => (view = JSON.parse(JSON.stringify(view))),
    look: () => view,
    markdown: () => {
      const events = view.events.filter(({ type }) => type === "completed");
      return releaseMarkdown(t, view.record, { decisions: [], events, now: now() });
    },
  };
};

// The app's own thunks and a releaseStore, through a driver.
export const storeDesk = (app) => {
  let id;
  const outlines = () => app.releaseStore.list("releases", { limit: 100 });
  return {
    addTemplate: app.addTemplate,
    open: async ({ fields, ...request }) => (id = await app.create(fields, [], request)),
    act: (action) => app.act(id, action.type, action),
    overwrite: (change) => app.releaseStore.save("release", id, change),
    reimport: async () => app.importText(await app.exportText()),
    look: async () => ({
      record: await app.get(id),
      outline: (await outlines()).find(({ release }) => release.id === id),
      decisions: await app.decisions(id),
      events: await app.events(id),
    }),
    markdown: () => app.markdown(id),
  };
};
