// Every change to an existing release passes through applyAction, inside the store's write.
import { requireAnswer } from "../inputs";
import { Refusal } from "../refusals";
import { isComplete, outdatingOf } from "../stages";
import { commit, withHistoryMarks } from "./commit";
import * as decisions from "./decisions";
import * as details from "./details";
import * as endings from "./endings";
import * as itemEdits from "./itemEdits";
import * as items from "./items";
import * as monitoring from "./monitoring";
import * as stages from "./stages";

const HANDLERS = {
  ...details,
  ...items,
  ...itemEdits,
  ...decisions,
  ...stages,
  ...endings,
  ...monitoring,
};

// Returns the next record with its one event in `events`, or `record` itself if nothing changed.
// `context` is { now, newId, summarize }.
export const applyAction = (record, action, context) => {
  if (!record) throw new Refusal("gone");
  if (isComplete(record) && action.type !== "editDetails") throw new Refusal("readOnly");
  const current = withHistoryMarks(record, context.now);
  const result = HANDLERS[action.type](current, action, context);
  if (!result) return record;
  const outdating = outdatingOf(current, result.outdatedBy);
  if (outdating) requireAnswer(action, "outdateGo", outdating);
  return commit(current, result, context);
};
