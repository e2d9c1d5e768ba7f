import { getButton, getText, openApp, openTab } from "./support/app";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: [["grooming", "boarding"], { scope: "test" }] });

async function openMemberEditor(page, owner, displayName = "Tom Baker") {
  await openApp(page, owner, "/settings/staff");
  await getButton(page, new RegExp(`^${displayName}`)).click();
}

test("a granted permission appears on the member's device", async ({ page, secondPage, owner }) => {
  await openApp(secondPage, await owner.addMember());
  await expect(secondPage.getByRole("tab", { name: "Boxes" })).toBeHidden();
  await openMemberEditor(page, owner);

  await page.getByRole("switch", { name: "Boarding" }).click();
  await getButton(page, "Save").click();

  await expect(secondPage.getByRole("tab", { name: "Boxes" })).toBeVisible();
});

test("a member who is made an owner sees Staff without signing in again", async ({
  page,
  secondPage,
  owner,
}) => {
  await openApp(secondPage, await owner.addMember());
  await openTab(secondPage, "Settings");
  await openMemberEditor(page, owner);

  await page.getByRole("radio", { name: "Owner" }).click();
  await getButton(page, "Save").click();
  await getButton(page, "Make owner").click();

  await expect(getButton(secondPage, /^Staff/)).toBeVisible();
});

test("an owner who becomes a manager returns to Settings", async ({ page, owner }) => {
  await owner.addMember({ role: "owner" });
  await openMemberEditor(page, owner, "Maya Ortiz");

  await page.getByRole("radio", { name: "Manager" }).click();
  await getButton(page, "Save").click();
  await getButton(page, "Change my role").click();

  await expect(getButton(page, /^Maya Ortiz.*Manager Suds & Snips/)).toBeVisible();
});

test("revoking counts the future appointments and reassigns them", async ({ page, owner }) => {
  await owner.createAppointment({ staffUserId: (await owner.addMember()).userId });
  await openMemberEditor(page, owner);

  await getButton(page, "Revoke access").click();
  await expect(getText(page, "1 future appointment")).toBeVisible();
  await page.getByRole("radio", { name: "Maya" }).click();
  await getButton(page, "Revoke").click();

  await expect(getButton(page, "Invite Tom Baker again")).toBeVisible();
  await owner.pollRecords("/appointments").toMatchObject([{ staffUserId: owner.userId }]);
});

test("revocation closes the organisation in the member's app and shows the reason", async ({
  page,
  secondPage,
  owner,
}) => {
  await openApp(secondPage, await owner.addMember());
  await openMemberEditor(page, owner);

  await getButton(page, "Revoke access").click();
  await getButton(page, "Revoke").click();

  await expect(getText(secondPage, "You no longer have access to Suds & Snips")).toBeVisible();
  await expect(getText(secondPage, "Set up your business")).toBeVisible();
});
