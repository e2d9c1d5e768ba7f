import { listBookingsToReassign } from "@faunaday/shared/domains/scheduling/selectors/reassignment";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";

import { AttentionPill } from "@/components/ui/AttentionPill";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

export function ReassignmentPill(): ReactNode {
  const nowMs = useNowMs();
  const count = useCacheSelector((cache) => listBookingsToReassign(cache, nowMs).length);
  if (!useAccess().calendar || count === 0) return null;

  return (
    <AttentionPill
      icon={UserX}
      tone="warning"
      label={t("home.toReassign", { count })}
      onPress={() => router.push("/calendar/reassign")}
    />
  );
}
