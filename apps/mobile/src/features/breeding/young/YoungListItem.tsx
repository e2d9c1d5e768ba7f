import { formatGrowth } from "@faunaday/shared/domains/breeding/formatters/growth";
import { findReservation } from "@faunaday/shared/domains/breeding/selectors/buyers";
import { getGrowth } from "@faunaday/shared/domains/breeding/selectors/growth";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { COMPACT_AVATAR_SIZE, CompactRow, RowMark } from "@/components/ui/CompactRow";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

import { WeightGainBadge } from "./WeightGainBadge";

/** Undefined for an animal that is still with the breeder. */
function describeDeparture(animal: AnimalRead, buyer: ClientRead | undefined): string | undefined {
  if (animal.deceasedOn)
    return animal.isStillborn
      ? t("whelping.stillborn")
      : t("whelping.died", { date: formatDate(animal.deceasedOn, "dayMonthYear") });
  if (animal.clientId === null) return undefined;
  if (!buyer || buyer.deletedAt) return t("breeding.handOver.summaryTitle");
  const isWithBuyer = animal.clientId === buyer.id;
  return t(isWithBuyer ? "breeding.handOver.withBuyer" : "breeding.handOver.handedOverTo", {
    buyer: formatClientName(buyer),
  });
}

export function YoungListItem({ animal }: { animal: AnimalRead }): ReactNode {
  const weightUnit = useWeightUnit();
  const departure = describeDeparture(animal, useRecord("clients", animal.buyerId));
  const growth = useCacheSelector((cache) => getGrowth(cache, animal.id));
  const reservingClient = useCacheSelector((cache) => findReservation(cache, animal)?.client);
  const { gainGrams, birthEntry, latestEntry } = growth;

  return (
    <CompactRow
      title={animal.name}
      titleSuffix={animal.sex === "unknown" ? null : t(`animals.sexes.${animal.sex}`)}
      marks={
        reservingClient && (
          <RowMark
            icon={HeartHandshake}
            color="accentText"
            label={t("litterBuyers.reservedFor", { buyer: formatClientName(reservingClient) })}
          />
        )
      }
      subtitle={departure ?? formatGrowth(growth, weightUnit)}
      warning={animal.alertText}
      leading={<AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
      trailing={
        !departure &&
        latestEntry &&
        gainGrams !== undefined && (
          <View>
            <WeightGainBadge
              gainGrams={gainGrams}
              isBelowBirthWeight={latestEntry.weightKg < (birthEntry?.weightKg ?? 0)}
            />
          </View>
        )
      }
      onPress={() => router.push(`/animals/${animal.id}`)}
    />
  );
}
