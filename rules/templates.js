import { changesBetween } from "./changes";
import { groupedBy, pick } from "./collections";
import { byPosition } from "./checklist";
import { readInput, templateInput, templateItemInput } from "./inputs";
import { itemFields } from "./records";
import { shorten } from "./text";
import { LIMITS } from "./values";

const ITEM_FIELDS = Object.keys(itemFields);

// Turns the editor's draft, whose items are in order, into the stored template.
export const savedTemplate = (stored, id, draft, { now }) => {
  const fields = readInput(templateInput, draft);
  const storedItems = new Map(stored?.items.map((item) => [item.id, item]));
  const items = draft.items.map((item, position) => {
    const row = { id: item.id, templateId: id, ...readInput(templateItemInput, item), position };
    const old = storedItems.get(item.id);
    return changesBetween(old, row, Object.keys(row)).length > 0 ? row : old;
  });
  const createdAt = stored?.template.createdAt ?? now;
  return { template: { id, ...fields, createdAt, updatedAt: now }, items };
};

// A template's items in order, as a release takes them.
export const itemsFromTemplate = ({ template, items }) =>
  byPosition(items).map((item) => ({
    ...item,
    phase: template.phase,
    sourceTemplateId: template.id,
  }));

export const draftOfTemplate = ({ template, items }) => ({
  ...pick(template, ["name", "phase"]),
  items: byPosition(items).map((item) => pick(item, ["id", ...ITEM_FIELDS])),
});

// Numbers the templates that share a name, in the order in which they were made.
export const withDistinctLabels = (templates) => {
  const byName = groupedBy(templates, ({ name }) => name);
  return templates.map((template) => {
    const namesakes = byName.get(template.name);
    const number = namesakes.length > 1 ? ` (${namesakes.indexOf(template) + 1})` : "";
    return { ...template, label: template.name + number };
  });
};

// `nameCopy` words the new name; the old name is shortened so that the result fits.
export const draftOfCopy = (source, nameCopy, { newId }) => {
  const { name, phase, items } = draftOfTemplate(source);
  return {
    name: nameCopy(shorten(name, LIMITS.name - nameCopy("").length)),
    phase,
    items: items.map((item) => ({ ...item, id: newId() })),
  };
};
