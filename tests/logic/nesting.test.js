import * as fc from "fast-check";
import { createMemoryStore } from "../../data/memoryStore";
import { inListOrder } from "../../rules/checklist";
import { keeping, movedOver, stepsOf } from "../../rules/nesting";
import { withAdded, withEdited } from "../../rules/placing";
import { rulesDesk } from "../support/desks";
import { createDriver, itemOf, RELEASE, SURE } from "../support/driver";
import { storyDevice } from "../support/playStory";

describe("with two parents that each have a child", () => {
  let app, id;
  const start = async (items) => {
    app = createDriver(createMemoryStore());
    id = await app.create({}, items);
  };
  const act = (type, titles, rest) => app.onItem(id, type, titles, { ...SURE, ...rest });
  // Each item as its section, a dash for each indent, its title, and a star in the post phase.
  const outline = async () =>
    inListOrder((await app.get(id)).items)
      .map(
        ({ section, indent, title, phase }) =>
          `${section ? `${section}:` : ""}${"-".repeat(indent)}${title}${phase === "post" ? "*" : ""}`,
      )
      .join(" ");
  beforeEach(() =>
    start([
      itemOf("EU"),
      itemOf("eu", { indent: 1 }),
      itemOf("US"),
      itemOf("us", { indent: 1, blocking: true }),
    ]),
  );

  test.each([
    ["moveItem", "US", { index: 1 }, "US -us EU -eu"],
    ["moveItem", "EU", { index: 2 }, "US -us EU -eu"],
    ["moveItem", "EU", { index: 1 }, "EU -eu US -us"],
    ["moveItem", "us", { index: 2 }, "EU -eu us US"],
    ["moveItem", "eu", { index: 2 }, "EU US -us eu"],
    ["deleteItems", "US", {}, "EU -eu us"],
    ["editItems", "US", { fields: { phase: "post" } }, "EU -eu US* -us*"],
    ["editItems", "eu", { fields: { phase: "post" } }, "EU US -us eu*"],
    ["editItems", "EU", { fields: { section: "DB" } }, "DB:EU DB:-eu US -us"],
    ["editItems", "US", { fields: { indent: 1 } }, "EU -eu -US --us"],
  ])("%s of %s with %j gives %s", async (type, title, rest, expected) => {
    await act(type, title, rest);
    expect(await outline()).toBe(expected);
  });

  test("a blocking child that goes to post with its parent is asked about", async () => {
    await app.advance(id);
    await expect(
      app.onItem(id, "editItems", "US", { fields: { phase: "post" } }),
    ).rejects.toMatchObject({
      detail: { names: ["us"], needsReason: true },
    });
  });

  test("an indent that would push a child past the deepest level is refused", async () => {
    await start([itemOf("Top"), ...[0, 1, 2, 3].map((indent) => itemOf(`${indent}`, { indent }))]);
    await expect(act("editItems", "0", { fields: { indent: 1 } })).rejects.toMatchObject({
      code: "tooDeep",
    });
  });

  test("items that leave their section together do not split a group that stays", async () => {
    const indents = { First: 0, Second: 0, EU: 0, one: 1, two: 1 };
    await start(
      Object.entries(indents).map(([title, indent]) => itemOf(title, { section: "DB", indent })),
    );
    await act("editItems", ["Second", "one"], { fields: { section: null } });
    expect(await outline()).toBe("DB:First DB:EU DB:-two Second one");
  });

  test("Move up and Move down go to the nearest row that is shown", async () => {
    const { items } = await app.get(id);
    const only =
      (...titles) =>
      ({ title }) =>
        titles.includes(title);
    expect(stepsOf(items, items[2].id, only("EU", "US", "us"))).toEqual({ up: 0, down: -1 });
    expect(stepsOf(items, items[2].id, only("US")).up).toBe(-1);
  });

  test.each(["DB", "db", "ＤＢ"])(
    "items that are set to %s, and a paste, join DB in their order",
    async (section) => {
      await start([
        itemOf("1"),
        itemOf("2"),
        itemOf("3", { section: "DB" }),
        itemOf("4", { section: "DB" }),
        itemOf("6", { section: "App" }),
      ]);
      await act("editItems", ["1", "2", "3", "4"], { fields: { section } });
      await app.act(id, "pasteItems", { items: [itemOf("5", { section })] });
      expect(await outline()).toBe("DB:1 DB:2 DB:3 DB:4 DB:5 App:6");

      await act("moveSection", "6", { step: -1 });
      await app.act(id, "pasteItems", {
        items: [itemOf("7", { section: "app" }), itemOf("8", { section })],
      });
      expect(await outline()).toBe("App:6 DB:1 DB:2 DB:3 DB:4 DB:5 App:7 DB:8");
    },
  );
});

describe("no action gives an item a parent that was not chosen, or loses or reorders others", () => {
  const any = (...values) => fc.constantFrom(...values);
  const [section, phase, indent] = [
    any(null, null, "A", "a", "B"),
    any("pre", "pre", "post"),
    any(0, 0, 1, 1, 2, 3),
  ];
  const run = fc
    .tuple(section, phase, fc.array(indent, { minLength: 1, maxLength: 5 }))
    .map(([label, ofPhase, indents]) =>
      indents.map((depth) => itemOf("Step", { section: label, phase: ofPhase, indent: depth })),
    );
  const items = fc.array(run, { minLength: 1, maxLength: 3 }).map((runs) => runs.flat());
  const action = (type, fields) =>
    fc.record({
      type: any(type),
      picks: fc.array(fc.nat(40), { minLength: 1, maxLength: 4 }),
      ...fields,
    });
  const actions = fc.array(
    fc.oneof(
      action("moveItem", { index: fc.nat(6) }),
      action("moveSection", { step: any(-1, 1) }),
      action("deleteItems"),
      action("editItems", { fields: fc.record({ section, phase }, { requiredKeys: [] }) }),
      action("editItems", { fields: fc.record({ section, indent }, { requiredKeys: ["indent"] }) }),
      action("pasteItems", {
        items: items.map(([first, ...rest]) => [{ ...first, indent: 0 }, ...rest]),
      }),
    ),
    { maxLength: 12 },
  );

  // Read as a person reads the list: the nearest row above, in the same card, that is less indented.
  const ancestorsOf = (list, id) => {
    const at = list.findIndex((item) => item.id === id);
    const isSameCard = (item) =>
      item?.section === list[at].section && item?.phase === list[at].phase;
    for (let above = at - 1; isSameCard(list[above]); above -= 1) {
      if (list[above].indent < list[at].indent)
        return [list[above].id, ...ancestorsOf(list, list[above].id)];
    }
    return [];
  };
  const idsOf = (list) => list.map(({ id }) => id);

  const check = (before, after, { type, itemIds, fields = {}, items: pasted = [] }) => {
    const deleted = type === "deleteItems" ? itemIds : [];
    const kept = idsOf(before).filter((id) => !deleted.includes(id));
    const added = idsOf(after).filter((id) => !kept.includes(id));
    expect([after.length, added.length]).toEqual([kept.length + pasted.length, pasted.length]);
    expect(added.flatMap((id) => ancestorsOf(after, id)).filter((id) => kept.includes(id))).toEqual(
      [],
    );

    for (const id of kept) {
      const old = ancestorsOf(before, id).filter((one) => !deleted.includes(one));
      const [parent] = ancestorsOf(after, id);
      if (!itemIds.includes(id)) expect(parent).toBe(old[0]);
      else if (parent && !fields.indent) expect(old).toContain(parent);
    }
    if (type === "moveSection") return;
    const isUnasked = (id) =>
      kept.includes(id) && ![id, ...ancestorsOf(before, id)].some((one) => itemIds.includes(one));
    expect(idsOf(after).filter(isUnasked)).toEqual(kept.filter(isUnasked));
  };

  // Each starts from items with any indents, as stored data may have them.
  const inRelease = (first) => {
    const desk = rulesDesk(storyDevice());
    const templates = ["pre", "post"].map((one) =>
      desk.addTemplate(
        one,
        one,
        first.filter((item) => item.phase === one),
      ),
    );
    desk.open({ fields: RELEASE, templates });
    return {
      act: (one) => desk.act({ ...one, ...SURE }),
      list: () => inListOrder(desk.look().record.items),
    };
  };
  const inTemplate = (first) => {
    const { newId } = storyDevice();
    const rowsOf = (inputs) =>
      inputs.map(({ phase: ignored, ...item }) => ({ ...item, id: newId() }));
    let list = rowsOf(first);
    const edits = {
      moveItem: ({ itemId, index }) => movedOver(list, itemId, index),
      deleteItems: ({ itemIds }) => keeping(list, ({ id }) => !itemIds.includes(id)),
      editItems: ({ itemId, fields: { phase: ignored, ...fields } }) =>
        withEdited(list, [{ ...list.find(({ id }) => id === itemId), ...fields }]),
      pasteItems: (paste) => withAdded(list, rowsOf(paste.items)),
    };
    return { act: (one) => (list = edits[one.type]?.(one) ?? list), list: () => list };
  };

  test.each([
    ["a release", inRelease],
    ["a template", inTemplate],
  ])("in %s", (name, open) => {
    const property = fc.property(items, actions, (first, steps) => {
      const { act, list } = open(first);
      for (const { picks, ...step } of steps) {
        const before = list();
        if (before.length === 0) return;
        const takesOne = step.type.startsWith("move") || "indent" in (step.fields ?? {});
        const picked = picks
          .slice(0, takesOne ? 1 : undefined)
          .map((at) => before[at % before.length].id);
        const aimed = {
          ...step,
          itemId: picked[0],
          itemIds: step.items ? [] : [...new Set(picked)],
        };
        try {
          act(aimed);
        } catch (error) {
          if (error.code !== "tooDeep") throw error;
        }
        check(before, list(), aimed);
      }
    });
    fc.assert(property, { seed: 83, numRuns: 500 });
  });
});
