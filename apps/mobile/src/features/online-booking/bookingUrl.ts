import { t } from "@faunaday/shared/i18n/translate";
import { setStringAsync } from "expo-clipboard";
import { useStore } from "zustand";

import { reportOutcome } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

export function useBookingUrl(): string {
  const { workspace, organisation } = useActiveOrganisation();
  const publicUrl = useStore(workspace.feed.state, (state) => state.position?.publicUrl ?? "");
  return `${publicUrl}/book/${organisation.bookingSlug}`;
}

export function copyBookingUrl(bookingUrl: string): void {
  void reportOutcome(setStringAsync(bookingUrl), t("onlineBooking.linkCopied"));
}
