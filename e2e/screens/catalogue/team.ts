import { ApiUser, PASSWORD, TIMEZONE } from "../../support/api";
import { getField } from "../../support/app";
import { getLogin } from "../accounts";
import type { SceneGroup } from "../scene";

const INVITED_EMAIL = "noor@example.org";
const MEMBER_PATH = "/settings/staff/{membershipId}";

/** Returns the id of one of the treatment types. */
async function deactivateTreatmentTypes(owner: ApiUser) {
  const treatmentTypes = await owner.listRecords("/treatment-types");
  for (const { id } of treatmentTypes)
    await owner.sendRequest("PATCH", `/treatment-types/${id}`, { active: false });
  return treatmentTypes[0].id;
}

async function prepareAccount(request) {
  const owner = new ApiUser(request);
  await owner.signUp("Maya Ortiz");
  await owner.createOrganisation();
  const secondOwner = await owner.addMember({ role: "owner" });
  await secondOwner.createOrganisation({ name: "Tom’s Trims" });
  await owner.revokeMember(await owner.addMember({ displayName: "Ana Rossi" }));
  const location = await owner.sendRequest("POST", "/locations", {
    name: "Mill Lane",
    timezone: TIMEZONE,
  });

  const parameters = {
    email: owner.email,
    ownCode: (await secondOwner.createInvite(owner.email)).code,
    otherCode: (await secondOwner.createInvite(INVITED_EMAIL)).code,
    locationId: location.id,
    membershipId: await owner.fetchMembershipId(owner),
    treatmentTypeId: await deactivateTreatmentTypes(owner),
  };
  await owner.createInvite(INVITED_EMAIL);
  return { login: getLogin(owner), user: owner, parameters };
}

/** A business with two owners, two locations, an open invite and a former member. */
export const team: SceneGroup = {
  name: "team",
  prepareAccount,
  scenes: [
    { name: "switch-location", path: "/", buttons: [/Switch business$/] },
    { name: "locations", path: "/settings/locations" },
    { name: "location-delete", path: "/settings/locations/{locationId}/edit", buttons: ["Delete"] },
    { name: "hours-empty", path: "/settings/hours?locationId={locationId}" },
    { name: "treatments-inactive", path: "/settings/treatments" },
    {
      name: "treatment-delete",
      path: "/settings/treatments/{treatmentTypeId}/edit",
      buttons: ["Delete"],
    },
    { name: "appointment-no-treatments", path: "/calendar/appointments/new" },
    { name: "staff", path: "/settings/staff" },
    { name: "invite-cancel", path: "/settings/staff", buttons: [/Expires/, "Cancel invite"] },
    {
      name: "invite-resent",
      path: "/settings/staff",
      buttons: [/Expires/, /^Send a new code/],
      expectedText: "Invite sent",
    },
    { name: "leave", path: MEMBER_PATH, buttons: ["Leave this business"] },
    { name: "invite-signed-in", path: "/invite?code={ownCode}&email={email}" },
    { name: "invite-other-account", path: `/invite?code={otherCode}&email=${INVITED_EMAIL}` },
    { name: "account-delete", path: "/delete-account" },
    {
      name: "account-delete-confirm",
      path: "/delete-account",
      interact: (page) => getField(page, "Password").fill(PASSWORD),
      keepsProfile: true,
      buttons: ["Delete account"],
    },
    {
      name: "step-down",
      path: MEMBER_PATH,
      interact: (page) => page.getByRole("radio", { name: "Manager" }).click(),
      keepsProfile: true,
      buttons: ["Save"],
    },
    // This one ends the membership, so it is last.
    {
      name: "access-revoked",
      path: "/",
      interact: (_page, { user }) => user.revokeMember(user),
      expectedText: /^You no longer have access/,
    },
  ],
};
