import { salon } from "./salon";
import { getButton, getField } from "../../support/app";
import { chooseFiles } from "../../support/media";
import { DEMO_PASSWORD, openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "maya@example.com");
  const parameters = {
    locationId: await findRecordId("/locations"),
    membershipId: await findRecordId("/memberships", ({ role }) => role === "operator"),
    ownMembershipId: await findRecordId("/memberships", ({ role }) => role === "owner"),
    treatmentTypeId: await findRecordId("/treatment-types", ({ name }) => name === "Bath"),
  };
  return { login, parameters };
}

export async function chooseImportFile(page, fileName = "clean.csv") {
  await chooseFiles(
    getButton(page, "Choose a file"),
    `server/tests/data_transfer/imports/samples/${fileName}`,
  );
  await getButton(page, "Continue").waitFor();
}

async function closeBeforeBookableEnd(page) {
  await getButton(page, /^Monday/).click();
  await getField(page, "Closes at").fill("15:00");
}

async function changeTimezone(page) {
  await getButton(page, /^Time zone/).click();
  await getButton(page, /^Lisbon/).click();
}

export const settings: SceneGroup = {
  name: "settings",
  prepareAccount,
  scenes: [
    { name: "menu", path: "/settings" },
    { name: "sign-out", path: "/settings", buttons: ["Sign out"], expectedText: "Sign out?" },
    { name: "new-business", path: "/onboarding" },
    { name: "account", path: "/settings/account" },
    { name: "account-name", path: "/settings/account/name" },
    { name: "account-password", path: "/settings/account/password" },
    { name: "account-delete", path: "/delete-account" },
    {
      name: "account-delete-loading",
      stalledPath: "/me/deletion-effects",
      path: "/delete-account",
    },
    { name: "account-delete-error", failingPath: "/me/deletion-effects", path: "/delete-account" },
    { name: "account-password-offline", path: "/settings/account/password", isOffline: true },
    { name: "business", path: "/settings/business" },
    { name: "letterhead", path: "/settings/letterhead" },
    { name: "modules", path: "/settings/modules" },
    { name: "hours", path: "/settings/hours" },
    { name: "hours-day", path: "/settings/hours", buttons: [/^Tuesday/] },
    { name: "hours-copy", path: "/settings/hours", buttons: [/^Tuesday/, "Copy to other days"] },
    { name: "locations", path: "/settings/locations" },
    { name: "location-edit", path: "/settings/locations/{locationId}/edit" },
    { name: "location-timezone", path: "/settings/locations/new", buttons: [/^Time zone/] },
    { name: "treatments", path: "/settings/treatments" },
    { name: "treatment-new", path: "/settings/treatments/new" },
    { name: "treatment-edit", path: "/settings/treatments/{treatmentTypeId}/edit" },
    { name: "staff", path: "/settings/staff" },
    { name: "staff-loading", stalledPath: "/invites", path: "/settings/staff" },
    { name: "staff-error", failingPath: "/invites", path: "/settings/staff" },
    { name: "staff-offline", path: "/settings/staff", isOffline: true },
    { name: "staff-invite", path: "/settings/staff/invite" },
    { name: "staff-member", path: "/settings/staff/{membershipId}" },
    { name: "staff-schedule", path: "/settings/staff/schedule/{membershipId}" },
    { name: "staff-only-owner", path: "/settings/staff/{ownMembershipId}" },
    { name: "staff-revoke", path: "/settings/staff/{membershipId}", buttons: ["Revoke access"] },
    { name: "online-booking", path: "/settings/online-booking" },
    { name: "reminders", path: "/settings/reminders" },
    { name: "export", path: "/settings/export" },
    { name: "export-offline", path: "/settings/export", isOffline: true },
    {
      name: "staff-promote",
      path: "/settings/staff/{membershipId}",
      interact: (page) => page.getByRole("radio", { name: "Owner" }).click(),
      keepsProfile: true,
      buttons: ["Save"],
    },
    {
      name: "module-turn-off",
      path: "/settings/modules",
      interact: (page) => page.getByRole("switch", { name: "Grooming" }).click(),
      keepsProfile: true,
    },
    { name: "hours-invalid", path: "/settings/hours", interact: closeBeforeBookableEnd },
    {
      name: "location-timezone-changed",
      path: "/settings/locations/{locationId}/edit",
      interact: changeTimezone,
    },
    { name: "import", path: "/settings/import" },
    {
      name: "import-columns",
      path: "/settings/import",
      interact: (page) => chooseImportFile(page),
    },
    {
      name: "import-field",
      path: "/settings/import",
      interact: (page) => chooseImportFile(page),
      buttons: [/^Phone/],
    },
    {
      name: "import-questions",
      path: "/settings/import",
      interact: (page) => chooseImportFile(page, "ambiguous.csv"),
      buttons: ["Continue"],
    },
    {
      name: "import-review",
      path: "/settings/import",
      interact: (page) => chooseImportFile(page),
      buttons: ["Continue"],
    },
  ],
};

export const operator: SceneGroup = {
  name: "operator",
  prepareAccount: async (request) => ({
    parameters: (await salon.prepareAccount(request)).parameters,
    login: { email: "tom@example.com", password: DEMO_PASSWORD, organisationName: "Suds & Snips" },
  }),
  scenes: [
    { name: "home", path: "/" },
    { name: "settings", path: "/settings" },
    { name: "businesses", path: "/organisations" },
    {
      name: "appointment-overlap",
      path: "/calendar/appointments/{appointmentId}/edit?clockTime=13:00",
    },
    { name: "no-access", path: "/settings/staff" },
  ],
};
