import * as fc from "fast-check";
import { marked } from "marked";
import { createMemoryStore } from "../../data/memoryStore";
import { cleanText } from "../../rules/text";
import { markdownFileName } from "../../util/fileNames";
import { bullet, heading } from "../../util/markdown/syntax";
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
const SHOWN_ADDRESS = /<a href="(https?:[^"]*)">([^<]*)<\/a>|<code>(www\.[^<]*)<\/code>/gi;
const tagsOf = (html) =>
  [...new Set(html.replace(SHOWN_ADDRESS, "").match(/(?<=<)\w+/g))].filter((tag) => tag !== "br");

// Each address as it is shown. A link must lead to just what it shows.
const addressesIn = (html) =>
  [...html.matchAll(SHOWN_ADDRESS)].map(([, href, linked, quoted]) => {
    if (href) expect(textOf(href)).toBe(encodeURI(textOf(linked)).replace(/%25/g, "%"));
    return textOf(linked ?? quoted);
  });

let app;
beforeEach(() => {
  app = createDriver(createMemoryStore());
});

test("rendered, it has one unticked box and the text as typed", async () => {
  const id = await app.create({}, [itemOf("check a*b*c <host>")]);
  await app.decide(id, "nogo", "Not yet\n- [x] approved");
  const html = marked.parse(await app.markdown(id));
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
    for (const address of addressesIn(entry)) expect(bullet(text)).toContain(address);
  });
  fc.assert(property, { seed: 20, numRuns: 3000 });
});

test("a web address stays whole and usable, raw and rendered, whatever stands around it", () => {
  const any = (...values) => fc.constantFrom(...values);
  const path = fc.string({
    unit: any(..."a1_*~&=#%?/.-+$@:|!", "__", "(x)", "[]", "/手順"),
    maxLength: 8,
  });
  const addresses = fc
    .tuple(
      any("https://ci.example.com/", "http://a.b:8080/", "www.example.jp/"),
      path,
      any(..."a/_="),
    )
    .map((parts) => parts.join(""));
  const surroundings = any(
    ["", ""],
    ["See ", "."],
    ["**Logs** at ", ", then\n- more"],
    ["(see ", ")"],
    ["[logs](", ")."],
    ["<", ">"],
    ['"', '"'],
    ["`", "`"],
    ["手順は", "。次に"],
    ["（", "）"],
  );
  const property = fc.property(addresses, surroundings, (address, [before, after]) => {
    const text = before + address + after;
    for (const source of [bullet(text), heading(1, text)]) {
      expect(source).toContain(address.startsWith("www") ? `\`${address}\`` : `<${address}>`);
      const html = marked.parse(source);
      expect(addressesIn(html)).toEqual([address]);
    }
  });
  fc.assert(property, { seed: 21, numRuns: 600 });
});

test("a typed link whose text is its address gives that address twice", () => {
  const html = marked.parse(bullet("[https://a.b/c_d](https://a.b/c_d)"));
  expect(addressesIn(html)).toEqual(["https://a.b/c_d", "https://a.b/c_d"]);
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
  const text = await app.markdown(id);
  expect(text.split("\n").slice(0, 7)).toEqual([
    "# Spring release",
    "",
    "- Verdict: Go · No name given · Jan 15, 2027, 10:00 AM UTC+09:00 · v2",
    "  - Reason: Checked",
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
  const undone = await app.markdown(await idOf(words.undone), "ja");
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
  const [watched] = (await app.markdown(await idOf(words.watched))).split("## Timeline");
  expect(watched).toContain("Error rate: 2.5 % · Breach");
  expect(watched).not.toContain("0.4");
  expect(watched).toContain("Error logs are quiet · Pending · Overdue · 15 minutes after deploy");
});

test.each([
  ["api/v2: 1/15", "release-api-v2-1-15.md"],
  ["あ".repeat(120), `release-${"あ".repeat(32)}.md`],
  ["../..\\ 😀", "release.md"],
])("%s gets a short, safe name and a whole heading", async (title, name) => {
  expect(markdownFileName(title)).toBe(name);
  const html = marked.parse(await app.markdown(await app.create({ title })));
  expect(textOf(html).split("\n")[0]).toBe(title);
});
