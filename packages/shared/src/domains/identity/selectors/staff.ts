import { countBy, sortBy } from "es-toolkit";

import { memoiseByList } from "../../../offline/cache/memoiseByList";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { MembershipRead } from "../../../types/api";

const sortByJoinDate = memoiseByList((members: readonly MembershipRead[]) =>
  sortBy(members, ["createdAt"]),
);

/** Active members, in the order they joined. */
export function listActiveStaff(cache: RecordCache): readonly MembershipRead[] {
  return sortByJoinDate(cache.listByField("memberships", "status", "active"));
}

/** Also resolves people who have left, whose names stay in history. */
export function getStaffName(cache: RecordCache, userId: string | null): string {
  return cache.listByField("memberships", "userId", userId ?? undefined)[0]?.displayName ?? "";
}

function getFirstName(displayName: string): string {
  return /^((dr|prof|mr|mrs|ms)\.?\s+)?\S+/i.exec(displayName)?.[0] ?? displayName;
}

const countFirstNames = memoiseByList((members: readonly MembershipRead[]) =>
  countBy(members, (member) => getFirstName(member.displayName)),
);

/** The first name, unless a colleague shares it. */
export function getStaffShortName(cache: RecordCache, userId: string | null): string {
  const displayName = getStaffName(cache, userId);
  const firstName = getFirstName(displayName);
  const firstNameCount = countFirstNames(cache.listRecords("memberships"))[firstName] ?? 0;
  return firstNameCount > 1 ? displayName : firstName;
}
