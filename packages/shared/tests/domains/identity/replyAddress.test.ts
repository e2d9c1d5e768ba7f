import { getReplyAddress } from "../../../src/domains/identity/selectors/staff";
import { buildCache, buildMembership, buildOrganisation } from "../../support/records";

test.each([
  { email: "salon@example.com", expected: "salon@example.com" },
  { email: null, expected: "owner@example.com" },
])("replies go to $expected when the letterhead has email=$email", ({ email, expected }) => {
  const cache = buildCache({
    memberships: [buildMembership({ role: "owner", email: "owner@example.com" })],
  });

  expect(getReplyAddress(cache, buildOrganisation({ email }))).toBe(expected);
});
