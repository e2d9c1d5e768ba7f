import { router, type Href } from "expo-router";

import { closePendingChanges } from "@/features/sync-status/pendingChangesVisibility";

export function openFromSheet(href: Href): void {
  closePendingChanges();
  router.push(href);
}
