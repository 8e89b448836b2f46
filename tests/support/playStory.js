// Plays a random story as a user would, and holds every step against the model.
import { copiedFields, offeredBlockers } from "../../rules/copies";
import { InvalidInput, Question, Refusal } from "../../rules/refusals";
import { checkOffer, checkTeamBlockers, modelOfCopy, modelOfNew } from "./copyChecks";
import {
  checkHistory,
  checkMarkdown,
  checkQuestion,
  checkState,
  checkTrace,
  same,
} from "./gateChecks";
import { isAhead } from "./gateModel";
import { expectedOf } from "./modelActions";
import { actionOf, FIRST_FIELDS, minutesFrom } from "./randomActions";
import { checkAgreement, checkNothingCleared } from "./recordChecks";
import { situationsOfAction, situationsOfCopy, situationsOfState } from "./situations";

// A clock that only the story moves, and ids that are the same in each run.
export const storyDevice = () => {
  let [time, made] = ["2027-01-15T10:00:00.000Z", 0];
  return {
    now: () => time,
    newId: () => `id${(made += 1)}`,
    wait: (minutes) => (time = minutesFrom(time, minutes)),
  };
};

const responseTo = async (desk, action) => {
  try {
    await desk.act(action);
    return { kind: "goes ahead" };
  } catch (error) {
    if (error instanceof Question) return { kind: "asks", code: error.code, detail: error.detail };
    if (error instanceof Refusal || error instanceof InvalidInput) return { kind: "refuses" };
    throw error;
  }
};

// Tries the action, and answers its question. Resolves to whether it went ahead.
const attempt = async (desk, model, { confirmed, reason, ...action }, expected) => {
  const first = await responseTo(desk, action);
  const allowed = expected.asks && !expected.unchanged ? "asks" : "goes ahead";
  same(first.kind, expected.refused ? "refuses" : allowed, `the response to ${action.type}`);
  if (first.kind !== "asks") return first.kind === "goes ahead";
  checkQuestion(model, expected, first);
  if (!confirmed) return false;
  const { kind } = await responseTo(desk, { ...action, confirmed, reason });
  same(kind, expected.needsReason && !reason.trim() ? "refuses" : "goes ahead", "once answered");
  return kind === "goes ahead";
};

// Each step resolves to the parts of the scene that it replaces, or to null if nothing happened.
const userAction = async ({ desk, model, view, now, count }, action) => {
  const expected = expectedOf(model, action, now);
  const accepted = (await attempt(desk, model, action, expected)) && !expected.unchanged;
  const after = await desk.look();
  if (!accepted || (expected.mayChangeNothing && after.events.length === view.events.length)) {
    if (after !== view) same(after, view, "what a refused or empty action leaves");
    if (expected.refused) count([`refused ${action.type}`]);
    return null;
  }
  count(situationsOfAction(model, action, expected));
  const reason = expected.needsReason ? action.reason : null;
  expected.apply(after.record, reason);
  for (const reading of model.readings) reading.postdated = isAhead(reading, now);
  for (const removal of model.removals) {
    const item = model.items.find(({ id }) => id === removal.itemId);
    if (item) removal.open = item.status !== "done";
    removal.everOpen ||= removal.open;
  }
  if (action.verdict === "nogo" || action.type === "rollBack" || (expected.removes && reason)) {
    checkNothingCleared(view.record, after.record, now);
    count(["a step that must clear nothing"]);
  }
  checkHistory(view, after, { events: 1, decisions: Number(!!expected.decides) });
  checkTrace(model, { action, expected, reason, now }, after);
  return { view: after };
};

const OTHER_STEPS = {
  moveClock: ({ device }, { minutes }) => {
    device.wait(minutes);
    return {};
  },
  reimport: async ({ desk, view }) => {
    await desk.reimport();
    const after = await desk.look();
    same(after, view, "what an import of the export gives");
    return { view: after };
  },
  // The app refuses such a time, but an earlier version may have stored it.
  storePostdated: async (scene, { aheadAt, ...action }) => {
    const { desk, model } = scene;
    if (model.closedAs) return null;
    await userAction(scene, { ...action, type: "addReading" });
    await desk.overwrite((record) => ({
      ...record,
      readings: record.readings.with(-1, { ...record.readings.at(-1), recordedAt: aheadAt }),
    }));
    Object.assign(model.readings.at(-1), { recordedAt: aheadAt, postdated: true });
    return { view: await desk.look() };
  },
  duplicate: async (
    { desk, model, view: { record: source }, templates, now, count },
    { declines },
  ) => {
    checkMarkdown(model, await desk.markdown());
    checkOffer(model, offeredBlockers(source, []));
    const offered = offeredBlockers(source, templates);
    const declined = offered.filter((offer, index) => (declines >> index) & 1);
    const choice = { declined, taken: offered.filter((one) => !declined.includes(one)), now };
    const fields = { ...copiedFields(source), scheduledAt: now };
    await desk.open({ source, fields, templates, declined: declined.map(({ itemId }) => itemId) });
    count(situationsOfCopy(model, choice));
    const view = await desk.look();
    checkTeamBlockers(templates[0], view.record);
    return { view, model: modelOfCopy(model, choice, view) };
  },
};

const ONWARD = { type: "onward", target: 0, confirmed: true, reason: "Accepted" };

// `seen` counts the situations reached. A duplicate carries the story on in the copy.
export const playStory = async (desk, device, { template, items, headStart, steps }, seen) => {
  const count = (names) => names.forEach((name) => name && (seen[name] = (seen[name] ?? 0) + 1));
  const saved = await desk.addTemplate("Standard", "pre", template);
  await desk.open({ fields: FIRST_FIELDS, templates: [saved] });
  const view = await desk.look();
  const origin = { phase: "pre", sourceTemplateId: saved.template.id };
  const first = template.map((item) => ({ ...item, ...origin }));
  const scene = {
    desk,
    device,
    count,
    view,
    templates: [saved],
    model: modelOfNew(view, FIRST_FIELDS, first),
  };

  const play = async (step) => {
    scene.now = device.wait(1 / 3);
    const action = actionOf(step, scene.model, scene.now);
    if (!action) return;
    const changed = await (OTHER_STEPS[action.type] ?? userAction)(scene, action);
    count(["steps", action.type in OTHER_STEPS && action.type]);
    if (!changed) return;
    Object.assign(scene, changed);
    checkState(scene.model, scene.view, device.now());
    checkAgreement(scene.model, scene.view, device.now());
    count(situationsOfState(scene.model, device.now()));
  };

  if (items.length > 0) await play({ type: "pasteItems", items });
  while (scene.model.stage !== headStart) await play(ONWARD);
  for (const step of steps.flat()) await play(step);
  // From wherever the story stopped, the release can still be completed.
  while (!scene.model.closedAs) await play(ONWARD);
  checkMarkdown(scene.model, await desk.markdown());
  return scene.view.record;
};
