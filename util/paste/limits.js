// Why a paste cannot be added. Each gives a refusal, or null.
import { Refusal } from "../../rules/refusals";
import { fitsIn } from "../../rules/text";
import { LIMITS } from "../../rules/values";

export const lengthRefusalOf = (text) =>
  fitsIn(text, LIMITS.pastedText) ? null : new Refusal("pasteTooLong", { max: LIMITS.pastedText });

export const itemsRefusalOf = (items) => {
  if (items.length === 0) return new Refusal("nothingToPaste");
  if (items.length > LIMITS.pastedItems) {
    return new Refusal("tooManyItems", { max: LIMITS.pastedItems });
  }
  const place = 1 + items.findIndex((item) => !fitsIn(item.description ?? "", LIMITS.longText));
  return place ? new Refusal("entryTooLong", { place, max: LIMITS.longText }) : null;
};
