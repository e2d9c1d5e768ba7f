import { ApiUser, PASSWORD, waitForMail } from "./support/api";
import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  restartOffline,
  selectMenuAction,
  submitSignIn,
} from "./support/app";
import { expect, test } from "./support/fixtures";

const NEW_PASSWORD = "a brand new password";

async function resetPassword(page, { request, email }) {
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Email me a code").click();
  const [, code] = /Your code: (\S+)/.exec((await waitForMail(request, email, "Reset")).text);

  await getField(page, "Code").fill(code);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save and sign in").click();
}

async function submitDeletion(page) {
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete for good").click();
  await expect(getText(page, "Your account has been deleted")).toBeVisible();
}

test("a theme selected offline persists across a restart and syncs to the account", async ({
  page,
  owner,
}) => {
  await openApp(page, owner, "/settings");
  await goOffline(page);

  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await restartOffline(page);
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await goOnline(page);

  await expect.poll(() => owner.sendRequest("GET", "/me")).toMatchObject({ theme: "dark" });
});

test("a new name appears in the staff list", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/account");

  await getButton(page, /^Name/).click();
  await getField(page, "Your name").fill("Maya Reid");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Name Maya Reid")).toBeVisible();

  await page.goto("/app/settings/staff");
  await expect(getText(page, "Maya Reid")).toBeVisible();
});

test("changing the password signs out the other device", async ({ page, secondPage, owner }) => {
  await openApp(secondPage, owner);
  await openApp(page, owner, "/settings/account/password");

  await getField(page, "Current password").fill(PASSWORD);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save").click();

  await expect(getText(secondPage, "Please sign in again")).toBeVisible();
  await expect(getField(secondPage, "Email")).toHaveValue(owner.email);
  await expect(getButton(page, "Sync: Synced")).toBeVisible();
});

test("a forgotten password is reset with the mailed code", async ({ page, owner }) => {
  await page.goto("/app/sign-in");
  await getField(page, "Email").fill(owner.email);

  await resetPassword(page, owner);

  await expect(getButton(page, "Sync: Synced")).toBeVisible();
});

test("a signed-in user can reset a forgotten password", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/account/password");
  await getField(page, "Current password").fill("a wrong guess");

  await resetPassword(page, owner);

  await expect(getButton(page, "Sync: Synced")).toBeVisible();
});

test("account deletion warns a sole owner that it deletes the organisation", async ({
  page,
  owner,
}) => {
  await openApp(page, owner, "/settings/account");
  await getButton(page, "Delete account").click();
  await expect(getText(page, /^Deleted with your account/)).toBeVisible();

  await submitDeletion(page);

  await submitSignIn(page, owner.email);
  await expect(getText(page, "That email and password don’t match.")).toBeVisible();
});

test("a deletion from a nested screen opens one sign-in form", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/account");
  await getButton(page, "Delete account").click();

  await submitDeletion(page);

  await expect(page).toHaveURL(/\/sign-in$/);
  await expect(page.getByLabel("Email", { exact: true })).toHaveCount(1);
});

test("account deletion redirects the only owner of a team to Staff", async ({ page, owner }) => {
  await owner.addMember();
  await openApp(page, owner, "/settings/account");
  await getButton(page, "Delete account").click();

  await expect(getText(page, "Your team needs another owner first.")).toBeVisible();
  await getButton(page, "Open Staff").click();

  await expect(getButton(page, /^Tom Baker/)).toBeVisible();
});

test("a user without an organisation can delete their account", async ({ page, request }) => {
  const user = new ApiUser(request);
  await user.signUp("Ana Rossi");
  await page.goto("/app/sign-in");
  await submitSignIn(page, user.email);

  await selectMenuAction(page, "Delete account");
  await submitDeletion(page);

  await expect(getButton(page, "Sign in")).toBeVisible();
});
