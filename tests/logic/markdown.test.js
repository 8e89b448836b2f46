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
const INLINE_TAGS = ["a", "br", "code"];
const tagsOf = (html) =>
  [...new Set(html.match(/(?<=<)\w+/g))].filter((tag) => !INLINE_TAGS.includes(tag));

// A link must lead to just what it shows.
const linksIn = (html) =>
  [...html.matchAll(/<a href="([^"]*)">([^<]*)<\/a>/g)].map(([, href, shown]) => {
    const address = encodeURI(textOf(shown)).replace(/%25/g, "%");
    expect(["", "http://", "mailto:"].map((start) => start + address)).toContain(textOf(href));
    return textOf(shown);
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
    "[ ] ",
    "https://a.b/c",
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
    for (const address of linksIn(entry)) expect(bullet(text)).toContain(address);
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
      expect(source).toContain(address);
      const html = marked.parse(source);
      const isInCode = textOf(html.match(/<code>.*?<\/code>/)?.[0] ?? "").includes(address);
      expect(linksIn(html)).toEqual(isInCode ? [] : [address]);
      if (/^http/.test(address) && !/[*[<`"]/.test(before)) expect(isInCode).toBe(false);
    }
  });
  fc.assert(property, { seed: 21, numRuns: 600 });
});

test.each([
  "kubectl get pods -n shop_eu | grep api && echo ok > out.log",
  "ssh deploy@db1.example.com 'rm -rf ~/cache/*.tmp'",
  'curl -s "https://example.com/health?a=1&b=_2" | jq .status',
  "curl -fsS https://example.com/health_check?deep=1&x=2",
  "wget https://example.com/~build/_latest.tgz",
  "echo `date` $HOME \\",
  "--wait <seconds>",
  "# as root",
])("the command %s is whole, raw and rendered, wherever it is written", async (command) => {
  const item = itemOf(command, {
    level: "optional",
    description: `Run:\n${command}`,
    note: command,
  });
  const id = await app.create({ rollbackPlan: command }, [item]);
  const [raw] = (await app.markdown(id)).split("## Timeline");
  for (const text of [raw, textOf(marked.parse(raw))]) expect(text.split(command)).toHaveLength(5);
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
    "- Verdict: Go (outdated) · No name given · Jan 15, 2027, 10:00 AM UTC+09:00 · Version: v2",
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
    `切り戻しの理由：${words.why}`,
    `切り戻し手順：${words.plan}`,
    "Expected downtime：None",
    words.wait,
    "## タイムライン",
    "v1.9.0 → v1.9.1",
  ]) {
    expect(undone).toContain(part);
  }
  const [watched] = (await app.markdown(await idOf(words.watched))).split("## Timeline");
  expect(watched).toContain("Error rate: 2.5 % · Breach");
  expect(watched).not.toContain("0.4");
  expect(watched).toContain("Error logs are quiet · Overdue · 15 minutes after deploy");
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
