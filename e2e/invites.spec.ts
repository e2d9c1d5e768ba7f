import { ApiUser, createEmail, PASSWORD, waitForMail } from "./support/api";
import { getButton, getField, getText, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

const CODE_PATTERN = /^[A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4}$/;

const expectInvitingBusiness = (page) =>
  expect(getButton(page, "Suds & Snips, Harbour Street. Switch business")).toBeVisible();

async function createOtherOwner(request) {
  const user = new ApiUser(request);
  await user.signUp("Tom Baker");
  await user.createOrganisation({ name: "Tom’s Trims" });
  return user;
}

async function submitNewAccount(page) {
  await getField(page, "Your name").fill("Tom Baker");
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Join the team").click();
}

async function submitCode(page, code, email) {
  await getField(page, "Invite code").fill(code);
  await getField(page, "Email").fill(email);
  await getButton(page, "Continue").click();
}

test("an invited operator signs up with the mailed code and becomes active", async ({
  page,
  secondPage,
  owner,
  request,
}) => {
  const email = createEmail();
  await openApp(page, owner, "/settings/staff");
  await getButton(page, "Invite someone").click();
  await getField(page, "Email").fill(email);
  await getButton(page, "Send invite").click();
  await getButton(page, "Done").click();
  const [, code] = /Your code: (\S+)/.exec((await waitForMail(request, email)).text);

  await secondPage.goto("/app/sign-in");
  await getButton(secondPage, "I have an invite code").click();
  await submitCode(secondPage, ` ${code.toLowerCase()} `, email);
  await submitNewAccount(secondPage);

  await expect(getButton(page, /^Tom Baker.*Operator/)).toBeVisible();
  await expect(getText(page, "Invited")).toBeHidden();
});

test("an operator cannot open Staff", async ({ page, owner }) => {
  await openApp(page, await owner.addMember(), "/settings/staff");

  await expect(getText(page, "You don’t have access")).toBeVisible();
});

test("the link creates an account for a new user", async ({ page, owner }) => {
  const { url } = await owner.createInvite(`tom+${createEmail()}`);

  await page.goto(url);
  await submitNewAccount(page);

  await expectInvitingBusiness(page);
});

test("the link prompts an existing user for their password", async ({ page, owner, request }) => {
  const { url } = await owner.createInvite((await createOtherOwner(request)).email);

  await page.goto(url);
  await expect(getText(page, "Sign in to your account")).toBeVisible();
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Join the team").click();

  await expectInvitingBusiness(page);
});

test("the link needs one tap from a signed-in user", async ({ page, owner, request }) => {
  const user = await createOtherOwner(request);
  await openApp(page, user);

  await page.goto((await owner.createInvite(user.email)).url);
  await getButton(page, "Join the team").click();

  await expectInvitingBusiness(page);
});

test("the invite stays open after signing out of another account", async ({
  page,
  owner,
  request,
}) => {
  await openApp(page, await createOtherOwner(request));

  await page.goto((await owner.createInvite()).url);
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await submitNewAccount(page);

  await expectInvitingBusiness(page);
});

test("a user joins another organisation from the switcher", async ({ page, owner, request }) => {
  const user = await createOtherOwner(request);
  const { code } = await owner.createInvite(user.email);
  await openApp(page, user);

  await getButton(page, /Switch business$/).click();
  await getButton(page, "Join with an invite code").click();
  await submitCode(page, code, user.email);
  await getButton(page, "Join the team").click();

  await expectInvitingBusiness(page);
});

test("resending shows the owner the code that was mailed", async ({ page, owner, request }) => {
  const { email } = await owner.createInvite();
  await openApp(page, owner, "/settings/staff");

  await getText(page, email).click();
  await getButton(page, /^Send a new code/).click();

  const code = await getText(page, CODE_PATTERN).innerText();
  await expect.poll(async () => (await waitForMail(request, email)).text).toContain(code);
});

test("the link of a cancelled invite renders an error", async ({ page, secondPage, owner }) => {
  const { email, url } = await owner.createInvite();
  await openApp(page, owner, "/settings/staff");

  await getText(page, email).click();
  await getButton(page, "Cancel invite").click();
  await getButton(
    page.getByRole("dialog", { name: "Cancel this invite?" }),
    "Cancel invite",
  ).click();
  await expect(getText(page, "Just you so far")).toBeVisible();

  await secondPage.goto(url);
  await expect(getText(secondPage, /That code isn’t valid/)).toBeVisible();
});
