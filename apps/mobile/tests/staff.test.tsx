import { formatEmail } from "@faunaday/shared/formatters/names";
import { buildAppointment, buildMembership } from "@faunaday/shared/testing/records";
import { AxiosError } from "axios";
import { screen } from "expo-router/testing-library";

import { fillField, NOW, pressControl, renderApp } from "./support/renderApp";

const TEAM = [
  buildMembership(),
  buildMembership({
    id: "membership-2",
    userId: "user-2",
    displayName: "Tom Baker",
    role: "operator",
  }),
];

const EMPTY_FEED_PAGE = {
  changes: {},
  cursor: "cursor",
  hasMore: false,
  syncVersion: 1,
  latestSyncVersion: 1,
  resetRequired: false,
  historyCutoffDate: null,
  serverTime: NOW,
  publicUrl: "https://faunaday.example.com",
};

/** Stubs the change feed and the listed requests. Any other request fails with a network error. */
function createHttpAdapter(bodiesByRequest = {}) {
  return async (config) => {
    const data = { "get /sync/changes": EMPTY_FEED_PAGE, ...bodiesByRequest }[
      `${config.method} ${config.url}`
    ];
    if (!data) throw new AxiosError("Network Error");
    return { status: 200, data, config, headers: {} };
  };
}

test("a link does not open Staff for a manager", async () => {
  await renderApp("/settings/staff", {
    records: { memberships: [buildMembership({ role: "manager" })] },
  });

  expect(await screen.findByText("You don’t have access")).toBeVisible();
});

test("offline, inviting is disabled with a reason", async () => {
  await renderApp("/settings/staff");

  expect(await screen.findByText("Changing staff needs a connection.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Invite someone" })).toBeDisabled();
});

test("the only owner is not offered another role", async () => {
  await renderApp("/settings/staff/membership-1", { records: { memberships: TEAM } });

  expect(await screen.findByText("You’re the only owner")).toBeVisible();
  expect(screen.queryByRole("radio")).toBeNull();
});

test("reassigning warns of the overlaps that it would create", async () => {
  const appointments = [
    buildAppointment(),
    buildAppointment({ id: "appointment-2", staffUserId: "user-2", animalId: "animal-2" }),
  ];
  await renderApp("/settings/staff/membership-2", {
    records: { memberships: TEAM, appointments },
    serviceOverrides: { httpAdapter: createHttpAdapter() },
  });

  await pressControl("Revoke access");
  await pressControl("Maya", "radio");

  expect(screen.getByText("1 will overlap an existing booking")).toBeOnTheScreen();
});

test("the owner can share the code of a new invite", async () => {
  const invite = {
    email: "tom@example.com",
    code: "ABCD-EFGH-JKMN",
    url: "https://faunaday.example.com/app/invite",
    expiresAt: NOW,
  };
  const { services } = await renderApp("/settings/staff/invite", {
    serviceOverrides: { httpAdapter: createHttpAdapter({ "post /invites": invite }) },
  });
  await fillField("Email", invite.email);
  await pressControl("Send invite");

  await pressControl("Share");

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(invite.code));
});

test("an invite link keeps a plus sign in the email", async () => {
  const preview = {
    orgId: "org-1",
    organisationName: "Suds & Snips",
    role: "operator",
    hasAccount: false,
  };

  await renderApp("/invite?code=ABCD-EFGH-JKMN&email=tom%2Bwork%40example.com", {
    isSignedIn: false,
    serviceOverrides: { httpAdapter: createHttpAdapter({ "post /auth/invite/preview": preview }) },
  });

  expect(await screen.findByText(formatEmail("tom+work@example.com"))).toBeVisible();
});
