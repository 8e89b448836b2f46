import { expect } from "@playwright/test";
import { test } from "./phone";

const DETAILS = { Owner: "Payments team", "Rollback criteria": "Errors above 1%" };

const decide = async (phone, verdict, reason) => {
  await phone.fill({ Reason: reason });
  await phone.tap(verdict);
  await phone.sees(`${verdict} recorded`);
};

test("an ordinary release, from an empty database to a reload", async ({ phone, page }) => {
  await phone.create(DETAILS);
  await phone.addItem("Backup taken", { blocking: true });
  await phone.tap("Next stage");
  await expect(phone.button("Go")).toBeDisabled();
  await phone.tick("Backup taken");
  await decide(phone, "Go", "Staging is clean");
  await phone.tap("Next stage", "Next stage", "Mark deployed", "Next stage", "Close release");
  await phone.sees(/^Succeeded$/);

  await page.reload();
  await phone.tab("Checklist");
  await expect(phone.item("Backup taken")).toBeChecked();
  await phone.tab("Timeline");
  await phone.tap("Newest first");
  await expect(page.locator("body")).toContainText(
    /Release created.*Item added.*Preparation → Decision.*Open → Done.*Go recorded.*Staging is clean.*Payments team.*Decision → Deploy.*Deploy → Monitoring.*Release closed.*Succeeded/,
  );
});

test("No-Go, reschedule, Go, a blocker reopened, a new Go", async ({ phone, page }) => {
  await phone.create(DETAILS);
  await phone.addItem("Backup taken", { blocking: true });
  await phone.tap("Next stage");
  await decide(phone, "No-Go", "No backup yet");
  await phone.tap("Reschedule");
  await page.getByLabel("Scheduled time").fill("2031-02-03T04:05");
  await phone.tap("Save");
  await phone.sees(/^Mon, Feb 3, 2031, 4:05 AM$/);
  await phone.tick("Backup taken");
  await decide(phone, "Go", "Backup is there");

  await phone.tab("Checklist");
  await phone.item("Backup taken").click();
  await phone.tap("Reopen item");
  await phone.sees("Decision outdated");
  await phone.tick("Backup taken");
  await expect(phone.button("Next stage")).toBeHidden();
  await phone.tap("Record decision");
  await decide(phone, "Go", "Taken again");
  await phone.tap("Next stage");
  await expect(page.getByRole("img", { name: "Stage 3 of 5: Deploy" })).toBeVisible();
  await phone.sees("No backup yet", "Backup is there", "Taken again");
});

test("a deploy that is rolled back, read later by an auditor in Japanese", async ({
  phone,
  page,
}) => {
  await phone.create({
    ...DETAILS,
    "Service name": "auth",
    Owner: "Duty manager",
    Version: "v1.0",
  });
  await phone.addItem("Load test", { blocking: true });
  await phone.addItem("Tell support");
  await phone.tap("Next stage");
  await phone.tab("Checklist");
  await phone.tap("Actions for Load test", "Delete");
  await phone.fill({ Reason: "No time for it" });
  await phone.tap("Remove blocker");
  await phone.tab("Decision");
  await phone.fill({ Reason: "The customer is waiting" });
  await phone.tap("Go", "Record Go", "More actions", "Edit");
  await phone.fill({ Version: "v1.1" });
  await phone.tap("Save", "Next stage", "Start deploy", "More actions", "Record rollback");
  await phone.fill({ Reason: "Sign-in broke" });
  await phone.tap("Record rollback", "Close release", "Back", "Settings");
  await phone.pick("日本語");
  await phone.sees("言語");

  await page.goto("/releases");
  await phone.card("Spring release").click();
  await phone.sees("切り戻し済み", "Sign-in broke", "当時の切り戻し基準", /^· v1\.1$/);
  await phone.tab("タイムライン");
  await phone.sees("バージョン：v1.0 → v1.1", "ブロッカーを解除：Load test");
  await phone.tap("判定時の状態を見る");
  await phone.sees("判定時の状態", "Duty manager", "The customer is waiting", /^v1\.0$/);
  await phone.sees(/^Tell support$/, /^Load test$/, /^No time for it$/);
});
