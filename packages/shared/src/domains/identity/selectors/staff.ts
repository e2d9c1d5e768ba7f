import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { MembershipRead, OrganisationRead } from "../../../types/api";

/** Active members, sorted by createdAt. */
export function listActiveStaff(cache: RecordCache): readonly MembershipRead[] {
  return sortBy(cache.listByField("memberships", "status", "active"), ["createdAt"]);
}

/** The active members who take appointments, sorted by createdAt. */
export function listAppointmentStaff(cache: RecordCache): readonly MembershipRead[] {
  return listActiveStaff(cache).filter((member) => member.takesAppointments);
}

/** The Reply-To address of mail to clients. */
export function getReplyAddress(
  cache: RecordCache,
  organisation: OrganisationRead,
): string | undefined {
  return organisation.email ?? listActiveStaff(cache).find(({ role }) => role === "owner")?.email;
}

/** Also resolves revoked memberships, because past records reference their userId. */
export function findMembership(
  cache: RecordCache,
  userId: string | null,
): MembershipRead | undefined {
  return cache.listByField("memberships", "userId", userId ?? undefined)[0];
}

export function getStaffName(cache: RecordCache, userId: string | null): string {
  return findMembership(cache, userId)?.displayName ?? "";
}

function getFirstName(displayName: string): string {
  return /^((dr|prof|mr|mrs|ms)\.?\s+)?\S+/i.exec(displayName)?.[0] ?? displayName;
}

/** The first name, unless a colleague shares it. */
export function getStaffShortName(cache: RecordCache, userId: string | null): string {
  const displayName = getStaffName(cache, userId);
  const firstName = getFirstName(displayName);
  const matchingMembers = cache
    .listRecords("memberships")
    .filter((member) => getFirstName(member.displayName) === firstName);
  return matchingMembers.length > 1 ? displayName : firstName;
}

/** The server mails an organisation's clients once an owner has confirmed their address. */
export function canMailClients(cache: RecordCache): boolean {
  return listActiveStaff(cache).some(
    ({ role, isEmailConfirmed }) => role === "owner" && isEmailConfirmed,
  );
}
