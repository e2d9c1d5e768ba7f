import {
  getRoundProgress,
  hasRecordedMeal,
} from "@faunaday/shared/domains/boarding/selectors/round";
import { t } from "@faunaday/shared/i18n/translate";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";

import { AttentionPill } from "@/components/ui/AttentionPill";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

import { openRound, useCurrentRound, useRoundStays } from "./roundSelection";

/** Renders nothing for a finished round, or for a business that does not use the round. */
export function RoundPill(): ReactNode {
  const datedRound = useCurrentRound();
  const stays = useRoundStays(datedRound);
  const { guestCount, doneCount, isInUse } = useCacheSelector((cache) => ({
    ...getRoundProgress(cache, stays, datedRound),
    isInUse:
      stays.some(({ careLines }) => careLines.length > 0) ||
      hasRecordedMeal(cache, stays, datedRound),
  }));
  if (!useAccess().boarding || !isInUse || doneCount === guestCount) return null;
  return (
    <AttentionPill
      icon={Utensils}
      tone="accent"
      label={t("round.pill", {
        round: t(`round.names.${datedRound.round}`),
        count: guestCount - doneCount,
      })}
      onPress={() => openRound(datedRound)}
    />
  );
}
