import { createI18n } from "../../locales";
import { sampleData } from "../support/sampleData";

// Walks through every screen, form, sheet and kind of dialog, and calls `inspect(name)` at each.
export const tour = async (phone, language, inspect) => {
  const { t } = createI18n(language);
  const { words: w, backup } = await sampleData(language);
  const { page } = phone;
  const tap = (...keys) => phone.tap(...keys.map((key) => t(key)));
  const tab = (key) => phone.tab(t(key));
  const stop = async (name) => {
    await page.getByTestId("tap-shield").waitFor({ state: "detached" });
    // Sheets slide and dragged lists settle.
    await page.waitForTimeout(400);
    await inspect(name);
  };
  const peek = async (name, opener, closer = "common.cancel") => {
    await opener;
    await stop(name);
    await tap(closer);
  };

  await phone.sees(t("dashboard.emptyTitle"));
  await stop("empty-dashboard");
  await tab("table.templates");
  await stop("empty-templates");
  await tab("table.releases");
  await stop("empty-releases");

  await tap("settings.title");
  await stop("settings");
  await phone.choose(backup.replace('"stage":"prep"', '"stage":"draft"'), t("backup.import"));
  await stop("import-refused");
  await phone.text("releases[0].stage").click();
  await phone.choose(backup, t("backup.import"));
  await stop("import-preview");
  await tap("backup.replace", "common.back");
  await phone.text(t("toast.imported")).waitFor({ state: "hidden" });
  await stop("releases");

  await tap("release.new");
  await stop("release-form");
  await tap("form.moreDetails", "form.offered.changeType");
  await stop("release-form-details");
  await tap("common.save");
  await stop("release-form-errors");
  await peek("discard", tap("common.cancel"), "discard.confirm");

  await tab("table.templates");
  await stop("templates");
  await peek("template-editor", phone.card(w.standard).click());

  await tab("dashboard.title");
  await stop("dashboard");
  await phone.card(w.waiting).click();
  await tab("segment.checklist");
  await stop("checklist");
  await tap("organize.title");
  await page.getByRole("checkbox").first().click();
  await stop("organize");
  await phone.tap(t("organize.change", { count: 4 }));
  await stop("selection-menu");
  await peek("set-section", tap("organize.setSection"));
  await tap("organize.done");
  await peek("item-form", tap("item.add"));
  await tap("paste.title");
  await phone
    .field(t("field.text"))
    .fill(`- [ ] ${w.plan}\n- [x] [${w.logs}](https://example.com/runbook)`);
  await stop("paste");
  await tap("common.cancel", "discard.confirm");
  await phone.tap(t("common.actionsFor", { subject: w.snapshot }));
  await stop("item-menu");
  await peek("remove-blocker", tap("common.delete"));
  await phone.tap(t("common.actionsFor", { subject: w.migration }), t("item.addNote"));
  await phone.field(t("field.note")).fill(w.waived);
  await peek("note-form", null, "common.save");
  await tab("segment.decision");
  await stop("decision-blocked");
  await phone.tick(w.snapshot);
  await phone.field(t("field.reason")).fill(w.go);
  await stop("decision-form");
  await peek("go-concerns", tap("outcome.go"), "question.go.confirm");
  await phone.sees(t("gate.goStandsWithConcerns"));
  await stop("decision-go");
  await tab("segment.checklist");
  await peek("reopen", phone.item(w.snapshot).click(), "question.outdateGo.reopened.confirm");
  await tab("segment.decision");
  await stop("decision-outdated");
  await phone.field(t("field.reason")).fill(w.wait);
  await tap("outcome.nogo");
  await stop("decision-no-go");
  await peek("reschedule", tap("move.reschedule"));
  await tap("common.moreActions");
  await stop("release-menu");
  await tap("common.duplicate");
  await phone.text(t("form.restoreHint")).scrollIntoViewIfNeeded();
  await stop("duplicate");
  await tap("common.cancel", "common.back");

  await phone.card(w.watched).click();
  await stop("monitoring");
  await peek("checkpoint-form", tap("monitoring.add.checkpoints"));
  await peek("metric-form", tap("monitoring.add.metrics"));
  await peek("reading-form", phone.card(t("monitoring.addReading")).click());
  await stop("metrics");
  await peek("rollback-form", tap("move.rollBack"));
  await peek("closing", tap("next.label"));
  await tab("segment.checklist");
  await stop("runbook");
  await tab("segment.decision");
  await tap("decision.finished");
  await stop("finished-blockers");
  await tap("common.back");

  await tab("table.releases");
  await phone.card(w.undone).click();
  await stop("complete");
  await tab("segment.timeline");
  await stop("timeline");
  await peek("past-decision", phone.card(t("past.open")).click(), "common.back");
  await peek("delete", tap("common.moreActions", "common.delete"));
};
