// The fields and their values come from the schema, so a new field is tested from its first day.
import * as v from "valibot";
import { openSqliteStore } from "../../data/sqliteStore";
import { createI18n, LANGUAGES } from "../../locales";
import { itemInput } from "../../rules/inputs";
import { duplicateTemplate } from "../../store/templates";
import { createDriver, itemOf, SURE } from "../support/driver";
import { openTestDatabase } from "../support/sqlite";

const USUAL = v.parse(itemInput, itemOf("Backup"));
// An item can be indented only under another.
const withOneAbove = (item) => [{ ...item, title: "Above", indent: 0, blocking: false }, item];
const i18n = createI18n("en");

const unusualValueOf = (field, schema) => {
  const candidates = [
    ...((schema.wrapped ?? schema).options ?? []),
    true,
    false,
    1,
    `Own ${field}`,
  ];
  const value = candidates.find((one) => one !== USUAL[field] && v.is(schema, one));
  if (value === undefined) throw new Error(`No candidate fits the field ${field}`);
  return value;
};

let app;
beforeAll(async () => {
  app = createDriver(await openSqliteStore(openTestDatabase()));
});
const itemsOf = async (id) =>
  (await app.get(id)).items
    .filter(({ title }) => title !== "Above")
    .map((item) => v.parse(itemInput, item));
const copyOf = async (id) => app.create({}, [], { source: await app.get(id) });

describe.each(Object.entries(itemInput.entries))("an item's %s", (field, schema) => {
  const value = unusualValueOf(field, schema);
  const item = { ...USUAL, [field]: value };
  // A note is one release's evidence, and never travels.
  const copied = { ...item, note: null };

  test("can be edited, is stored, and is logged under its label with both values", async () => {
    const id = await app.create({}, withOneAbove(USUAL));
    await app.onItem(id, "editItems", USUAL.title, { fields: { [field]: value } });
    expect(await itemsOf(id)).toEqual([item]);
    const { detail } = (await app.events(id)).at(-1);
    expect(detail.changes).toMatchObject([{ field, from: USUAL[field], to: value }]);
    for (const language of Object.keys(LANGUAGES)) {
      const label = i18n.getResource(language, "translation", `field.${field}`);
      expect(await app.markdown(id, language)).toMatch(new RegExp(`- ${label}(: |：).+\n$`));
    }
  });

  test("is stored with a new item", async () => {
    const id = await app.create({}, withOneAbove(item).slice(0, 1));
    await app.act(id, "addItem", { fields: item });
    expect(await itemsOf(id)).toEqual([item]);
  });

  test("comes from a template and from that template's copy, unless it is evidence", async () => {
    const template = await app.addTemplate("Standard", item.phase, withOneAbove(item));
    const templates = [template, await app.dispatch(duplicateTemplate(template.template.id))];
    expect(await itemsOf(await app.create({}, [], { templates }))).toEqual([copied, copied]);
  });

  test("is duplicated, also with a deleted blocker that comes back, unless it is evidence", async () => {
    expect(await itemsOf(await copyOf(await app.create({}, withOneAbove(item))))).toEqual([copied]);
    const id = await app.createAt("decision", {}, [{ ...item, blocking: true }]);
    await app.onItem(id, "deleteItems", item.title, SURE);
    expect(await itemsOf(await copyOf(id))).toEqual([{ ...copied, blocking: true, indent: 0 }]);
  });
});
