import * as fc from "fast-check";
import { marked } from "marked";
import { createMemoryStore } from "../../data/memoryStore";
import { createI18n } from "../../locales";
import { cleanText } from "../../rules/text";
import { markdownFileName } from "../../util/fileNames";
import { bullet, heading } from "../../util/markdown/syntax";
import { releaseMarkdown } from "../../util/markdown/release";
import { createDriver, itemOf } from "../support/driver";
import { sampleData } from "../support/sampleData";
import { setTimeZone } from "../support/timeZone";

const ENTITIES = {
  "&lt;": "<",
  "&gt;": ">",
  "&quot;": '"',
  "&#39;": "'",
  "&amp;": "&",
  "&nbsp;": " ",
};
const textOf = (html) =>
  html
    .replace(/<br>/g, "\n")
    .replace(/<[^>]+>/g, "")
    .replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);
const tagsOf = (html) => [...new Set(html.match(/(?<=<)\w+/g))].filter((tag) => tag !== "br");

let app;
beforeEach(() => {
  app = createDriver(createMemoryStore());
});
const markdownOf = async (id, language = "en") =>
  releaseMarkdown(createI18n(language).t, await app.get(id), await app.events(id));

test("row 20: rendered, it has one unticked box and the text as typed", async () => {
  const id = await app.create({}, [itemOf("check a*b*c <host>")]);
  await app.decide(id, "nogo", "Not yet\n- [x] approved");
  const html = marked.parse(await markdownOf(id));
  expect(html.match(/<input[^>]*>/g)).toEqual(['<input disabled="" type="checkbox">']);
  expect(textOf(html)).toContain("check a*b*c <host>");
  expect(textOf(html)).toContain("Not yet\n- [x] approved");
});

test("any text renders as itself, in a list entry and in a heading", () => {
  const pieces = [
    ..."\\`*_[]<>&~|#!()-+=:.1a \n",
    "    ",
    "http://a.b/_c_",
    "www.a.bc",
    "a@b.cd",
    "&amp;",
    "---",
    "```",
    "1. ",
    "$x$",
  ];
  const texts = fc
    .string({ unit: fc.constantFrom(...pieces), maxLength: 14 })
    .map(cleanText)
    .filter(Boolean);
  const lines = (text) =>
    text
      .trim()
      .split("\n")
      .map((line) => line.trimEnd());
  const property = fc.property(texts, (text) => {
    const [entry, title] = [bullet(text), heading(1, text)].map((source) => marked.parse(source));
    expect([tagsOf(entry), tagsOf(title)]).toEqual([["ul", "li"], ["h1"]]);
    expect(lines(textOf(entry))).toEqual(lines(text));
    expect(textOf(title).trim()).toBe(text.replace(/\n/g, " "));
  });
  fc.assert(property, { seed: 20, numRuns: 3000 });
});

test("it leads with the verdict, the outcome and an outdated Go", async () => {
  setTimeZone("Asia/Tokyo");
  app = createDriver(createMemoryStore(), { now: () => "2027-01-15T01:00:00.000Z" });
  const id = await app.create({ version: "v2" }, [
    itemOf("A", { blocking: true }),
    itemOf("B", { level: "optional" }),
  ]);
  await app.bringTo(id, "deploy");
  for (const title of ["A", "B", "B"]) await app.tick(id, title, { confirmed: true });
  const text = await markdownOf(id);
  expect(text.split("\n").slice(0, 6)).toEqual([
    "# Spring release",
    "",
    "- Verdict: Go · Jan 15, 2027, 10:00 AM UTC+09:00 · v2",
    "- Outcome: Go (outdated)",
    "- Decision outdated: Blocker reopened: A",
    "- Stage: Deploy",
  ]);
  expect(text).toContain("- [ ] A (Required · Blocking)\n- [ ] B (Optional · N/A)");
});

test("it holds the details, the rollback, the latest reading and the timeline, in either language", async () => {
  const { words } = await sampleData("en", app.releaseStore);
  const idOf = async (search) =>
    (await app.releaseStore.list("releases", { search }))[0].release.id;
  const undone = await markdownOf(await idOf(words.undone), "ja");
  for (const part of [
    `切り戻しの理由: ${words.why}`,
    `切り戻し手順: ${words.plan}`,
    "Expected downtime: None",
    words.wait,
    "## タイムライン",
    "v1.9.0 → v1.9.1",
  ]) {
    expect(undone).toContain(part);
  }
  const [watched] = (await markdownOf(await idOf(words.watched))).split("## Timeline");
  expect(watched).toContain("Error rate: 2.5 % · Breach");
  expect(watched).not.toContain("0.4");
  expect(watched).toContain("Error logs are quiet · Pending · 15 minutes after deploy");
});

test.each([
  ["api/v2: 1/15", "release-api-v2-1-15.md"],
  ["あ".repeat(120), `release-${"あ".repeat(32)}.md`],
  ["../..\\ 😀", "release.md"],
])("row 21: %s gets a short, safe name and a whole heading", async (title, name) => {
  expect(markdownFileName(title)).toBe(name);
  const html = marked.parse(await markdownOf(await app.create({ title })));
  expect(textOf(html).split("\n")[0]).toBe(title);
});
