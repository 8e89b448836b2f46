import { InvalidInput, Question, Refusal } from "../../rules/refusals";
import { actionOf } from "./randomActions";

const isRefusal = (error) =>
  [Refusal, Question, InvalidInput].some((kind) => error instanceof kind);

// Plays a random story through a driver, telling `watcher` of each release and each action.
// A duplicate carries the story on in the copy. Resolves to the id of the last release.
export const playStory = async (app, { items, steps }, watcher) => {
  let id = await app.create({}, items);
  const look = async () => ({ ...(await app.get(id)), events: await app.events(id) });
  let before = await look();
  watcher?.began(before);

  for (const step of steps) {
    if (step.type === "duplicate") {
      const removed = before.release.removedBlockers.map(({ itemId }) => itemId);
      id = await app.create(before.release, [], {
        source: before,
        declined: step.confirmed ? [] : removed,
      });
      before = await look();
      watcher?.began(before);
      continue;
    }
    const action = actionOf(step, before);
    if (!action) continue;
    let accepted = true;
    try {
      if (step.type === "reimport") await app.importText(await app.exportText());
      else await app.act(id, action.type, action);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      accepted = false;
    }
    const after = await look();
    watcher?.acted({ action, accepted, before, after });
    before = after;
  }
  return id;
};
