import { test } from "./smtp/mailSystem";
import { ApiUser } from "./support/api";
import { getButton, getText, submitSignIn } from "./support/app";
import { expect } from "./support/fixtures";

async function signInAndSync(page, mailSystem, owner) {
  await page.goto(`${mailSystem.apiUrl}/app/sign-in`);
  await submitSignIn(page, owner.email);
  await expect(getButton(page, "Sync: Synced")).toBeVisible();
}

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
  await owner.revokeMember(manager);
  await signInAndSync(page, mailSystem, owner);

  await mailSystem.restoreBackup(backupDirectory);
  await page.reload();
  await submitSignIn(page, owner.email);
  await getButton(page, "Review").click();
  await getButton(page, "Remove access again").click();

  await expect(getText(page, "They have no access")).toBeVisible();
  await expect(getText(page, "Pays by card")).toBeVisible();
});

test("after a restore, the owner repeats an erasure", async ({ mailSystem, page }, testInfo) => {
  test.slow();
  const backupDirectory = testInfo.outputPath("backup");
  const owner = await mailSystem.startWithOwner();
  const { id } = await owner.createClient();
  await mailSystem.runCommand("backup", backupDirectory);
  await owner.sendRequest("DELETE", `/clients/${id}`);
  await owner.sendRequest("POST", `/clients/${id}/erase`);
  await signInAndSync(page, mailSystem, owner);

  await mailSystem.restoreBackup(backupDirectory);
  await page.reload();
  await submitSignIn(page, owner.email);
  await getButton(page, "Review").click();
  const erasure = page.waitForResponse(`**/clients/${id}/erase*`);
  await getButton(page, "Erase again").click();

  expect((await erasure).status()).toBe(200);
});

test("an owner whose account is newer than the backup gets the list after signing up again", async ({
  mailSystem,
  page,
}, testInfo) => {
  test.slow();
  const backupDirectory = testInfo.outputPath("backup");
  const owner = new ApiUser((await mailSystem.startWithOwner()).request);
  await mailSystem.runCommand("backup", backupDirectory);
  await owner.signUp("Ana Rossi");
  await owner.createOrganisation();
  await owner.createClient({ notes: "Pays by card" });
  await signInAndSync(page, mailSystem, owner);

  await mailSystem.restoreBackup(backupDirectory);
  await expect(page.getByText("Your account is newer than the backup")).toBeVisible({
    timeout: 60_000,
  });
  await owner.signUp("Ana Rossi");
  await submitSignIn(page, owner.email);
  await expect(page.getByText("You created or joined your business after")).toBeVisible();
  await owner.createOrganisation();
  await expect(getText(page, "Suds & Snips")).toBeVisible({ timeout: 60_000 });
  await page.goto(`${mailSystem.apiUrl}/app/`);
  await getButton(page, "Review").click();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await getButton(page, "Copy").click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("Pays by card");
});
