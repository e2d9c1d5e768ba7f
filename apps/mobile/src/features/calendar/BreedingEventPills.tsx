import {
  listBreedingEvents,
  type BreedingEvent,
} from "@faunaday/shared/domains/breeding/selectors/events";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import PawPrint from "lucide-react-native/icons/paw-print";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AttentionPill } from "@/components/ui/AttentionPill";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

const EVENT_STYLES = {
  heat: { icon: CalendarHeart, tone: "accent" },
  expectedHeat: { icon: CalendarHeart, tone: "neutral" },
  due: { icon: PawPrint, tone: "warning" },
  leaving: { icon: HeartHandshake, tone: "success" },
} as const;

/** Empty without access to breeding. */
export function useBreedingEvents(date: string): BreedingEvent[] {
  const hasAccess = useAccess().breeding;
  return useCacheSelector((cache) => (hasAccess ? listBreedingEvents(cache, date) : []));
}

export function BreedingEventPills({
  date,
  className = "",
}: {
  date: string;
  className?: string;
}): ReactNode {
  const events = useBreedingEvents(date);
  if (events.length === 0) return null;
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {events.map(({ kind, collection, recordId, name }) => (
        <AttentionPill
          key={recordId}
          {...EVENT_STYLES[kind]}
          label={t(`breeding.events.${kind}`, { name })}
          onPress={() => router.push(`/${collection}/${recordId}`)}
        />
      ))}
    </View>
  );
}
