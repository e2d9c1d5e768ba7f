import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { useAccess } from "@/stores/access";
import { useActiveOrganisation } from "@/stores/workspace";

import { copyBookingUrl, useBookingUrl } from "./bookingUrl";

export function BookingLinkCard(): ReactNode {
  const { organisation } = useActiveOrganisation();
  const bookingUrl = useBookingUrl();
  const isManager = useAccess().manager;
  const isEnabled = organisation.isOnlineBookingEnabled;

  return (
    <ListCard>
      <ListItem
        title={t("onlineBooking.link")}
        subtitle={isEnabled ? `…/book/${organisation.bookingSlug}` : t("onlineBooking.turnedOff")}
        leading={<IconBadge icon={Link} />}
        action={
          isEnabled && (
            <Button
              label={t("common.copy")}
              icon={Copy}
              size="small"
              variant="secondary"
              onPress={() => copyBookingUrl(bookingUrl)}
            />
          )
        }
        onPress={isManager ? () => router.push("/settings/online-booking") : undefined}
      />
    </ListCard>
  );
}
