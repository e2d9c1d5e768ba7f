import { t } from "@faunaday/shared/i18n/translate";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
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

export function BookingLinkCard(): ReactNode {
  const { organisation } = useActiveOrganisation();
  const bookingUrl = useBookingUrl();

  return (
    <ListCard>
      <ListItem
        title={t("onlineBooking.link")}
        subtitle={
          organisation.isOnlineBookingEnabled
            ? `…/book/${organisation.bookingSlug}`
            : t("onlineBooking.turnedOff")
        }
        leading={<IconBadge icon={Link} />}
        action={
          <Button
            label={t("common.copy")}
            icon={Copy}
            size="small"
            variant="secondary"
            onPress={() => copyBookingUrl(bookingUrl)}
          />
        }
      />
    </ListCard>
  );
}
