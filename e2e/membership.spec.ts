import { ApiUser, waitForMail } from "./support/api";
import { getButton, getField, getText, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

async function createUser(request) {
  const user = new ApiUser(request);
  await user.signUp("Tom Baker");
  return user;
}

async function submitResetLink(page, request, email) {
  const [url] = /\S+reset-password\S+/.exec((await waitForMail(request, email, "Reset")).text);
  await page.goto(url);
  await getField(page, "New password").fill("a brand new password");
  await getButton(page, "Save and sign in").click();
}

test("an invite continues after a password reset", async ({ page, owner, request }) => {
  const { email } = await createUser(request);
  await page.goto((await owner.createInvite(email)).url);
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Email me a code").click();

  await submitResetLink(page, request, email);
  await getButton(page, "Join the team").click();

  await expect(getButton(page, /^Suds & Snips, .*Switch business/)).toBeVisible();
});

test("another account's reset link asks before switching", async ({ page, owner, request }) => {
  const user = await createUser(request);
  await user.sendRequest("POST", "/auth/password-reset", { email: user.email });
  await openApp(page, owner);

  await submitResetLink(page, request, user.email);
  await getButton(page, "Stay signed in").click();

  await expect(getButton(page, /^Suds & Snips, .*Switch business/)).toBeVisible();
});

test("Switch account opens the account of the reset link", async ({ page, owner, request }) => {
  const user = await createUser(request);
  await user.createOrganisation({ name: "Meadow Kennels" });
  await user.sendRequest("POST", "/auth/password-reset", { email: user.email });
  await openApp(page, owner);

  await submitResetLink(page, request, user.email);
  await getButton(page, "Switch account").click();

  await expect(getButton(page, /^Meadow Kennels, .*Switch business/)).toBeVisible();
});

test("an operator leaves the business", async ({ page, owner }) => {
  await openApp(page, await owner.addMember(), "/settings/account");

  await getButton(page, "Leave this business").click();
  await getButton(page, "Leave").click();

  await expect(getText(page, "You no longer have access to Suds & Snips")).toBeVisible();
});

test("a revoked business is erased while another one is open", async ({ page, owner }) => {
  const member = await owner.addMember();
  await openApp(page, member);
  await member.createOrganisation({ name: "Meadow Kennels" });
  await getButton(page, /Switch business/).click();
  await getButton(page, /^Meadow Kennels/).click();
  await expect(getButton(page, /^Meadow Kennels, .*Switch business/)).toBeVisible();

  await owner.revokeMember(member);

  await expect(getText(page, "You no longer have access to Suds & Snips")).toBeVisible();
});

test("the open switcher lists a business that another device creates", async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, /Switch business/).click();

  await owner.createOrganisation({ name: "Meadow Kennels" });

  await expect(getButton(page, /^Meadow Kennels/)).toBeVisible();
});

test.describe("switching location over an edited form on a wide viewport", () => {
  test.use({ viewport: { width: 1194, height: 844 } });

  test.beforeEach(async ({ page, owner }) => {
    await owner.sendRequest("POST", "/locations", { name: "Mill Lane", timezone: "Europe/Rome" });
    await openApp(page, owner, "/clients/new");
    await getField(page, "First name").fill("Anna");
    await getButton(page, /Switch business/).click();
    await getButton(page, "Mill Lane").click();
  });

  test("keeps the location after Keep editing", async ({ page }) => {
    await getButton(page, "Keep editing").click();

    await expect(getButton(page, /Harbour Street\. Switch business/)).toBeVisible();
    await expect(getField(page, "First name")).toHaveValue("Anna");
  });

  test("switches after Discard", async ({ page }) => {
    await getButton(page, /^Discard/).click();

    await expect(getButton(page, /Mill Lane\. Switch business/)).toBeVisible();
    await expect(getField(page, "First name")).toBeHidden();
  });
});
