// A release that goes wrong, and what its record tells a reader afterwards.
import { screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { tones } from "../../../constants/tokens";
import { createI18n } from "../../../locales";
import {
  field,
  fill,
  lastShared,
  nextStage,
  openRelease,
  phone,
  sees,
  seesNo,
  tab,
  tap,
} from "../../support/app";
import { itemOf } from "../../support/driver";
import { ENGLISH_DATE_WORD } from "../../support/sampleData";

const ERRORS = { name: "errors", unit: "%", threshold: 1, direction: "below" };

test.each(["en", "ja"])(
  "the head of its Markdown tells the whole story, in %s",
  async (language) => {
    const { t } = createI18n(language);
    const taps = (...keys) => tap(...keys.map((key) => t(key)));
    const type = (name, text) => fill({ [t(`field.${name}`)]: text });
    const next = () => tap(new RegExp(`^${t("next.label")}`));
    const addReading = async (value) => {
      await taps("monitoring.addReading");
      await type("value", value);
      await taps("common.save");
    };
    getLocales.mockReturnValue([{ languageCode: language }]);
    const fields = { owner: "Ops", version: "4.12" };
    const id = await phone.data.createAt("decision", fields, [
      itemOf("Load test", { blocking: true }),
    ]);
    await phone.data.addMetric(id, ERRORS);
    await phone.data.addCheckpoint(id, "Logs", 360);
    await openRelease(id);

    await type("reason", "No load test");
    await taps("outcome.nogo", "move.reschedule", "common.save");
    await tap(t("common.actionsFor", { subject: "Load test" }), t("item.waive"));
    await type("reason", "Ran last week");
    await taps("question.waive.confirm");
    await type("reason", "Staging is clean");
    await taps("outcome.go", "question.go.confirm");
    await next();
    await taps("question.startDeploy.confirm");
    await next();
    await taps("question.markDeployed.confirm");
    await addReading("3.4");

    // The reason that was typed for closing goes along to the rollback.
    await next();
    await type("reason", "Checkout fails");
    await taps("move.rollBack");
    expect(field(t("field.reason"))).toHaveDisplayValue("Checkout fails");
    await type("decider", "Duty lead");
    await taps("move.rollBack", "question.keepOpen");
    await addReading("0.2");
    await next();
    await taps("question.close.confirm");
    await tab(t("segment.monitoring"));
    await taps("decision.copySummary", "common.moreActions", "release.share");

    const { text } = lastShared();
    const head = text.split("\n").slice(0, 30).join("\n");
    expect(head).toContain(`${t("outcome.goRolledBack")} · Ops · `);
    expect(head).toMatch(/Ops · .*9:20.*4\.12\n.*Staging is clean/);
    expect(head).toMatch(/Checkout fails\n.*Duty lead\n.*9:20.*\n.*4\.12/);
    expect(head).toMatch(/errors.+3\.4 % · .*1 %/);
    expect(head).toMatch(/Load test · .*Ran last week/);
    expect(head).toMatch(/No-Go · Ops · .*9:20.*4\.12\n.*No load test/);
    expect(ENGLISH_DATE_WORD.test(text + phone.clipboard)).toBe(language === "en");
    expect(screen.queryAllByText(ENGLISH_DATE_WORD).length > 0).toBe(language === "en");
  },
);

test("an outdated Go has no green card, and its summary starts by saying so", async () => {
  const id = await phone.data.createAt("deploy", {}, [itemOf("Backup", { blocking: true })]);
  await phone.data.tick(id, "Backup", { confirmed: true });
  await openRelease(id);
  const [chip, card] = screen.getAllByText("Go (outdated)");
  for (const badge of [chip, card]) expect(badge).toHaveStyle({ color: tones.orange.ink });
  await tap("Copy summary");
  expect(phone.clipboard).toMatch(/^Go \(outdated\): /);
});

test("neither the chip nor the card of a Go is green beside a breach", async () => {
  const id = await phone.data.createAt("monitoring");
  await phone.data.addMetric(id, ERRORS, 3.4);
  await openRelease(id, "Decision");
  const [chip, card] = screen.getAllByText("Go");
  for (const badge of [chip, card]) expect(badge).toHaveStyle({ color: tones.grey.ink });
});

test("the status and the list give one count of the changes since Go", async () => {
  const id = await phone.data.createAt("deploy", { version: "1.0" });
  await phone.data.act(id, "editDetails", {
    fields: { version: "1.1", risk: "high", serviceName: "api" },
  });
  await openRelease(id);
  expect(screen.getAllByText(/2 changes since Go/)).toHaveLength(2);
  sees("The Go is for another version", "Version: 1.0 → 1.1");
  seesNo("3");
});

test("closing over four kinds of concern says how many there are", async () => {
  const id = await phone.data.createAt("monitoring", {}, [itemOf("Announce", { phase: "post" })]);
  await phone.data.addMetric(id, ERRORS, 3.4);
  await phone.data.addCheckpoint(id, "Logs", 5, "failed");
  await phone.data.addCheckpoint(id, "Orders", 60);
  await openRelease(id);
  await nextStage();
  sees("4 concerns");
});
