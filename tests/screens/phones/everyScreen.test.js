import { screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createI18n } from "../../../locales";
import { STAGES } from "../../../rules/values";
import {
  button,
  importFile,
  lastShared,
  open,
  openRelease,
  phone,
  restart,
  sees,
  tab,
  tap,
  tick,
} from "../../support/app";
import { itemOf } from "../../support/driver";
import { sampleData } from "../../support/sampleData";
import { specOnlyBackup } from "../../support/specOnlyBackup";

test("a tick redraws no other row", async () => {
  await openRelease(
    await phone.data.create(
      {},
      Array.from({ length: 200 }, (_, index) => itemOf(`Item ${index}`)),
    ),
  );
  const drawn = jest.spyOn(require("../../../components/items/ItemText"), "default");
  await tick("Item 3");
  const titles = drawn.mock.calls.map(([{ item }]) => item.title);
  drawn.mockRestore();
  expect(titles).toEqual(["Item 3"]);
});

test("the header clears the status bar, and the footer the home indicator", async () => {
  await openRelease(await phone.data.create());
  const { top, bottom } = useSafeAreaInsets();
  const paddingAround = (element, side) => {
    const own = element.props.style?.flat?.(9).find((style) => style?.[side])?.[side];
    return own ?? paddingAround(element.parent, side);
  };
  expect(paddingAround(button("More actions"), "paddingTop")).toBe(top);
  expect(paddingAround(button("Next stage"), "paddingBottom")).toBeGreaterThanOrEqual(bottom);
});

test("a backup with only the spec's keys imports, and every screen works on it", async () => {
  await open("/settings");
  await importFile(specOnlyBackup());
  await tap("Replace all data", "Back");
  sees("In monitoring", "Go (outdated)");
  await tab("Templates");
  await tap(/^Plain/);
  sees("Plain item");

  for (const stage of STAGES) {
    await restart(`/release/${stage}`);
    await tab("Checklist");
    sees(`Blocker of ${stage}`, "Decision outdated");
    await tab("Decision");
    await tap("See it as it stood");
    sees(/kept no snapshot/);
    await tap("Back");
    await tab("Monitoring");
    sees("Logs", "42", "No threshold");
    await tab("Timeline");
    sees("Plain rollback");
    await tap("More actions", "Share as Markdown");
    expect(lastShared().text).toContain("Plain completed");
    await tap("More actions", "Edit", "Save");
  }
  await tap("More actions", "Duplicate", "Save");
  sees("Blocker of complete", "Preparation");
});

test("an event of an unknown kind imports, and shows its summary", async () => {
  const id = await phone.data.create();
  const backup = JSON.parse(await phone.data.exportText());
  Object.assign(backup.events[0], { summary: "Signed by legal", detail: { kind: "signed" } });
  await open("/settings");
  await importFile(JSON.stringify(backup));
  await tap("Replace all data");
  await restart(`/release/${id}`);
  await tab("Timeline");
  sees("Signed by legal");
});

test.each(["en", "ja"])(
  "every control has a role, a name and its state, in %s",
  async (language) => {
    const { t } = createI18n(language);
    const { words } = await sampleData(language, phone.data.releaseStore);
    const check = () => {
      const controls = screen.root.findAll(
        ({ type, props }) => type === "View" && props.accessible && props.onClick,
      );
      expect(controls.length).toBeGreaterThan(2);
      for (const control of controls) {
        const role = control.props.role ?? control.props.accessibilityRole;
        const { checked, selected } = control.props.accessibilityState;
        expect(role).toMatch(/^(button|tab|checkbox|radio|switch)$/);
        expect(control).toHaveAccessibleName();
        if (role !== "button") expect(role === "tab" ? selected : checked).toBeDefined();
      }
      for (const input of screen.root.findAllByType("TextInput"))
        expect(input).toHaveAccessibleName();
    };
    const visit = async (go, ...keys) => {
      for (const key of keys) {
        await go(t(key));
        check();
      }
    };

    getLocales.mockReturnValue([{ languageCode: language }]);
    await open();
    await visit(tab, "table.templates", "table.releases", "dashboard.title");
    await visit(
      tap,
      "settings.title",
      "common.back",
      "release.new",
      "form.moreDetails",
      "common.cancel",
    );
    await tap(new RegExp(words.watched));
    await visit(tab, "segment.checklist");
    await visit(tap, "organize.title", "organize.done");
    await visit(tap, "item.add", "common.cancel", "paste.title", "common.cancel");
    await visit(tab, "segment.decision", "segment.timeline", "segment.monitoring");
    await visit(
      tap,
      "monitoring.add.metrics",
      "common.cancel",
      "next.label",
      "common.cancel",
      "common.moreActions",
    );
  },
);
