import { ApiUser } from "../../support/api";
import { getField, submitSignIn } from "../../support/app";
import { ALL_BUSINESS_TYPES, DEMO_PASSWORD, getLogin } from "../accounts";
import type { SceneGroup } from "../scene";
import { RECOVERY_TITLE } from "../SceneLoader";
import { chooseImportFile } from "./settings";

async function createUser(request) {
  const user = new ApiUser(request);
  await user.signUp("Maya Ortiz");
  return user;
}

async function createOwner(request) {
  const owner = await createUser(request);
  await owner.createOrganisation({
    name: "Fen End Animal Care",
    businessTypes: ALL_BUSINESS_TYPES,
  });
  return owner;
}

async function prepareInvite(request) {
  const owner = await createOwner(request);
  const { code, email } = await owner.createInvite();
  const userInvite = await owner.createInvite((await createUser(request)).email);
  return { parameters: { code, email, userCode: userInvite.code, userEmail: userInvite.email } };
}

const signInToDemo = (page) => submitSignIn(page, "maya@example.com", DEMO_PASSWORD);

async function expireSession(page) {
  await page.route(/\/(sync\/changes|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, json: { code: "invalid_token", message: "" } }),
  );
  await signInToDemo(page);
}

async function reloadWithBlockedStorage(page) {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new DOMException("Storage is blocked", "SecurityError");
    };
  });
  await page.reload();
}

export const signedOut: SceneGroup = {
  name: "signed-out",
  prepareAccount: prepareInvite,
  scenes: [
    { name: "sign-in", path: "/sign-in" },
    { name: "sign-in-invalid", path: "/sign-in", buttons: ["Sign in"] },
    { name: "sign-up", path: "/sign-up" },
    { name: "reset-password", path: "/reset-password" },
    { name: "reset-password-code", path: "/reset-password?code={code}&email={email}" },
    { name: "invite", path: "/invite" },
    { name: "invite-join", path: "/invite?code={code}&email={email}" },
    { name: "invite-existing-account", path: "/invite?code={userCode}&email={userEmail}" },
    {
      name: "invite-loading",
      stalledPath: "/auth/invite/preview",
      path: "/invite?code={code}&email={email}",
    },
    {
      name: "invite-error",
      failingPath: "/auth/invite/preview",
      path: "/invite?code={code}&email={email}",
    },
    {
      name: "reset-password-sent",
      path: "/reset-password?email={email}",
      buttons: ["Email me a code"],
      expectedText: /a code is on its way/,
    },
    {
      name: "recovery",
      path: "/sign-in",
      interact: reloadWithBlockedStorage,
      expectedText: RECOVERY_TITLE,
    },
    {
      name: "session-expired",
      path: "/sign-in",
      interact: expireSession,
      expectedText: "Please sign in again",
    },
    {
      name: "businesses-error",
      failingPath: "/organisations",
      path: "/sign-in",
      interact: signInToDemo,
      expectedText: "Your businesses didn’t load",
    },
    {
      name: "sign-in-error",
      failingPath: "/auth/login",
      path: "/sign-in",
      interact: signInToDemo,
      expectedText: /server had a problem/,
    },
    {
      name: "first-sync-loading",
      stalledPath: "/sync/changes",
      path: "/sign-in",
      interact: signInToDemo,
      expectedText: "Getting your records",
    },
    {
      name: "first-sync-error",
      failingPath: "/sync/changes",
      path: "/sign-in",
      interact: signInToDemo,
      expectedText: "Try again",
    },
  ],
};

export const newUser: SceneGroup = {
  name: "new-user",
  prepareAccount: async (request) => ({ login: getLogin(await createUser(request)) }),
  scenes: [
    { name: "onboarding", path: "/onboarding" },
    { name: "onboarding-menu", path: "/onboarding", buttons: ["More actions"] },
    { name: "onboarding-invalid", path: "/onboarding", buttons: ["Get started"] },
  ],
};

export const newBusiness: SceneGroup = {
  name: "new-business",
  prepareAccount: async (request) => ({ login: getLogin(await createOwner(request)) }),
  scenes: [
    { name: "home", path: "/" },
    { name: "day", path: "/calendar" },
    { name: "month", path: "/calendar?view=month" },
    { name: "appointment-new", path: "/calendar/appointments/new" },
    { name: "boxes", path: "/boxes" },
    { name: "stay-new", path: "/stays/new" },
    { name: "register", path: "/register" },
    { name: "clients", path: "/clients" },
    { name: "search", path: "/search" },
    { name: "litters", path: "/breeding" },
    { name: "health-due", path: "/health-records/due" },
    { name: "recently-deleted", path: "/settings/recently-deleted" },
    { name: "staff", path: "/settings/staff" },
    { name: "account-delete", path: "/delete-account" },
    // These two add records, so they follow the empty states.
    {
      name: "invite-sent",
      path: "/settings/staff/invite",
      interact: (page) => getField(page, "Email").fill("noor@example.org"),
      buttons: ["Send invite"],
      expectedText: "Invite sent",
    },
    {
      name: "import-done",
      path: "/settings/import",
      interact: (page) => chooseImportFile(page),
      buttons: ["Continue", "Import"],
      expectedText: "You’ve moved in",
    },
  ],
};
