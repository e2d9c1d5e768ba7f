import type { HttpClient } from "../http/httpClient";
import type { MembershipRevocation, MembershipUpdate } from "../types/api";

export async function updateMembership(
  http: HttpClient,
  membershipId: string,
  body: MembershipUpdate,
): Promise<void> {
  await http.patch(`/memberships/${membershipId}`, body);
}

export async function revokeMembership(
  http: HttpClient,
  membershipId: string,
  body: MembershipRevocation,
): Promise<void> {
  await http.post(`/memberships/${membershipId}/revoke`, body);
}
