import { listPendingRequests } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";

import { AttentionPill } from "@/components/ui/AttentionPill";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

/** Opens the only pending request, or the list of several. */
export function BookingRequestsPill(): ReactNode {
  const nowMs = useNowMs();
  const requests = useCacheSelector((cache) => listPendingRequests(cache, nowMs));
  const [firstRequest] = requests;
  if (!useAccess().calendar || !firstRequest) return null;

  return (
    <AttentionPill
      icon={Inbox}
      tone="accent"
      label={t("home.requests", { count: requests.length })}
      onPress={() =>
        router.push(
          requests.length > 1 ? "/booking-requests" : `/booking-requests/${firstRequest.id}`,
        )
      }
    />
  );
}
