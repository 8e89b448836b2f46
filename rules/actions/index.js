// Every change to an existing release passes through applyAction, inside the store's write.
import { hasStandingGo } from "../gate";
import { requireAnswer } from "../inputs";
import { Refusal } from "../refusals";
import { canEverGoAgain, isComplete } from "../stages";
import { commit, withHistoryMarks } from "./commit";
import * as decisions from "./decisions";
import * as details from "./details";
import * as itemEdits from "./itemEdits";
import * as items from "./items";
import * as monitoring from "./monitoring";
import * as stages from "./stages";

const HANDLERS = { ...details, ...items, ...itemEdits, ...decisions, ...stages, ...monitoring };

// Returns the next record with its one event in `events`, or `record` itself if nothing changed.
// `context` is { now, newId, summarize }.
export const applyAction = (record, action, context) => {
  if (!record) throw new Refusal("gone");
  if (isComplete(record) && action.type !== "editDetails") throw new Refusal("readOnly");
  const marked = withHistoryMarks(record, context.now);
  const result = HANDLERS[action.type](marked, action, context);
  if (!result) return record;
  const causes = result.outdatedBy ?? [];
  if (causes.length > 0 && hasStandingGo(marked)) {
    requireAnswer(action, "outdateGo", { causes, renewable: canEverGoAgain(marked) });
  }
  return commit(marked, result, context);
};
