import { test } from "./smtp/mailSystem";
import { getButton, getText, submitSignIn } from "./support/app";
import { expect } from "./support/fixtures";

test("after a restore, the owner reads the lost records and repeats a revocation", async ({
  mailSystem,
  page,
}, testInfo) => {
  test.slow();
  const backupDirectory = testInfo.outputPath("backup");
  const owner = await mailSystem.startWithOwner();
  const manager = await owner.addMember({ role: "manager" });
  await mailSystem.runCommand("backup", backupDirectory);
  await owner.createClient({ notes: "Pays by card" });
  const memberships = await owner.listRecords("/memberships");
  const { id } = memberships.find(({ userId }) => userId === manager.userId);
  await owner.sendRequest("POST", `/memberships/${id}/revoke`);
  await page.goto(`${mailSystem.apiUrl}/app/sign-in`);
  await submitSignIn(page, owner.email);
  await expect(getButton(page, "Sync: Synced")).toBeVisible();

  await mailSystem.restoreBackup(backupDirectory);
  await page.reload();
  await submitSignIn(page, owner.email);
  await getButton(page, "Review").click();
  await getButton(page, "Remove access again").click();

  await expect(getText(page, "They have no access")).toBeVisible();
  await expect(getText(page, "Pays by card")).toBeVisible();
});
