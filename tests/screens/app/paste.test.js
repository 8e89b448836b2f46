import { screen } from "@testing-library/react-native";
import {
  field,
  fill,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  press,
  restart,
  sees,
  seesNo,
  tap,
  toggle,
  wait,
} from "../../support/app";

const paste = async (text) => {
  await openRelease(await phone.data.create());
  await tap("Paste items");
  await fill({ "Text to paste": text });
};
const blocking = (title) => screen.getByRole("switch", { name: `Blocking: ${title}` });
const added = async () => {
  await tap("Add items");
  return (await onlyRelease()).items;
};

const phasesAdded = async () => (await added()).map(({ phase }) => phase);

test("a paste gives open items in one event, less the dropped rows, with blockers marked", async () => {
  await paste("");
  await tap("Add items");
  sees(/There are no items to add/);
  await fill({
    "Text to paste": "- [x] Tag <version>\n  * [ ] Push it\n- [ ] Drop\n<!-- - [ ] No -->",
  });
  await toggle("Drop");
  await press(blocking("Push it"));
  sees("2 items", "Left out: 1");

  expect(await added()).toMatchObject([
    { title: "Tag <version>", status: "open", level: "required", blocking: false, indent: 0 },
    { title: "Push it", status: "open", blocking: true, indent: 1 },
  ]);
  expect((await phone.data.releaseStore.list("counts")).events).toBe(2);
});

test("a row keeps its marks while its text is corrected", async () => {
  await paste("DB backu");
  await press(blocking("DB backu"));
  await fill({ "Text to paste": "DB backup" });
  expect(blocking("DB backup")).toBeChecked();
  expect(await added()).toMatchObject([{ title: "DB backup", blocking: true }]);
});

test("the text and every choice outlive a restart", async () => {
  await paste("Ask Ops first.\n\n## DB\n- [ ] Back up");
  await press(blocking("Back up"));
  await pick("Post-release: DB");
  await tap("Make an item: Ask Ops first.");
  await wait(1000);
  await restart(`/release/${(await onlyRelease()).release.id}/paste`);
  expect(await added()).toMatchObject([
    { title: "Ask Ops first." },
    { title: "Back up", blocking: true, phase: "post" },
  ]);
});

test("a section is moved, given a level or skipped with one tap each", async () => {
  await paste("## DB\n- [ ] Back up\n## App\n- [ ] Tag\n## Docs\n- [ ] Write");
  await tap("Required, change level: DB");
  await pick("Post-release: App");
  await pick("Skip: Docs");
  seesNo("Write");
  expect(await added()).toMatchObject([
    { title: "Back up", section: "DB", phase: "pre", level: "recommended" },
    { title: "Tag", section: "App", phase: "post", level: "required" },
  ]);
});

test("Post from here moves a section and every later one, and a skipped one stays skipped", async () => {
  await paste([..."ABCDE"].map((name) => `## ${name}\n- [ ] Do ${name}`).join("\n"));
  await pick("Skip: D");
  await tap("Post from here: B");
  expect(await phasesAdded()).toEqual(["pre", "post", "post", "post"]);
});

test("Post from here divides a runbook between two of its step headings", async () => {
  await paste("## 1. Build\n$ make\n## 2. Ship\n$ ship\n## 3. Look\n$ top\n## Last\n- Tell");
  await tap("Post from here: 2. Ship");
  expect(await phasesAdded()).toEqual(["pre", "post", "post", "post"]);
});

test("a blocking row says that it will not stop a Go, while its section is post", async () => {
  await paste("## After the deploy\n- [ ] Smoke");
  seesNo(/will not stop a Go/);
  await press(blocking("Smoke"));
  sees(/will not stop a Go/);
  await pick("Pre-release: After the deploy");
  seesNo(/will not stop a Go/);
});

test("a left-out group, a left-out line and a description's bullets become items", async () => {
  await paste("Ask Ops first.\n\n- [ ] Get approval\n  - From QA\n## Steps\n- Stop\n- Start");
  await tap("Left out: 3", "Make items: Steps", "Make an item: Ask Ops first.");
  await tap("Make its bullets items: Get approval");
  seesNo(/Left out/);
  expect(await added()).toMatchObject([
    { title: "Ask Ops first." },
    { title: "Get approval", description: null },
    { title: "From QA", indent: 1 },
    { title: "Stop", section: "Steps" },
    { title: "Start", section: "Steps" },
  ]);
});

test("a line that was taken in by mistake goes back under Left out", async () => {
  await paste("Ask Ops first.\n\n- [ ] Tag");
  await tap("Make an item: Ask Ops first.");
  await toggle("Ask Ops first.");
  sees("1 item", "Left out: 1");
});

test("all of a runbook's headings with commands are taken in with one tap", async () => {
  await paste("- Get approval\n## Stop\n```\nsvc stop\n```\n## Start\n```\nsvc start\n```");
  await tap("Make items: 2 steps with commands");
  expect(await added()).toMatchObject([
    { title: "Get approval" },
    { title: "Stop", description: "svc stop" },
    { title: "Start", description: "svc start" },
  ]);
});

test("the title column of pasted cells can be changed", async () => {
  await paste("Item\tHow\nDB\tTake a snapshot\nCDN\tPurge the cache");
  await pick("How");
  expect(await added()).toMatchObject([
    { title: "Take a snapshot", description: "Item: DB" },
    { title: "Purge the cache", description: "Item: CDN" },
  ]);
});

test("a text over the limit is refused, and what was there stays", async () => {
  await paste("Tag");
  await fill({ "Text to paste": "- [ ] Step\n".repeat(80_000) });
  sees(/more than 200,000 characters/);
  expect(field("Text to paste")).toHaveDisplayValue("Tag");
});

test("of 500 rows, about one screen is drawn at first", async () => {
  await paste("- [ ] Step\n".repeat(500));
  sees("500 items");
  expect(screen.getAllByRole("switch").length).toBeLessThan(30);
});

test("a template skips the other phase's sections and says so, until they are kept", async () => {
  await open("/templates");
  await tap("New template", "Paste items");
  await fill({ "Text to paste": "## Before\n- Tag\n## After\n- Smoke\n- Tell" });
  expect(screen.queryByRole("radio", { name: "Post-release: After" })).toBeNull();
  sees("1 item", /^2 post-release items are skipped/);
  seesNo("Post from here");
  await pick("Keep: After");
  sees("3 items");
  seesNo(/are skipped/);
});
