import {
  formatCareLine,
  formatCareSchedule,
} from "@faunaday/shared/domains/boarding/formatters/careLines";
import { isMedicine } from "@faunaday/shared/domains/boarding/rules/rounds";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import {
  listLateDoses,
  listTodayDoses,
  type RoundDoses,
} from "@faunaday/shared/domains/boarding/selectors/round";
import { t } from "@faunaday/shared/i18n/translate";
import type { CareLine, StayRead } from "@faunaday/shared/types/api";
import Pill from "lucide-react-native/icons/pill";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider, ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { openCareEditor } from "../navigation";
import { DoseRow } from "../round/DoseRow";
import { LastSyncNotice } from "../round/LastSyncNotice";
import { useBoxLocation } from "../stayHooks";

function CareLineRow({ line }: { line: CareLine }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {isMedicine(line) ? <IconBadge icon={Pill} tone="danger" /> : <IconBadge icon={Utensils} />}
      <View className="flex-1">
        <Text variant="title">{formatCareLine(line)}</Text>
        <Text variant="secondary" color={line.confirmedAt ? undefined : "dangerText"}>
          {formatCareSchedule(line)}
        </Text>
      </View>
    </View>
  );
}

function DoseGroup({ stay, datedRound, doses }: RoundDoses & { stay: StayRead }): ReactNode {
  const { date, round } = datedRound;
  const label = t(date < useToday() ? `round.yesterdayNames.${round}` : `round.names.${round}`);
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      {doses.map((dose) => (
        <DoseRow key={dose.line.id} stay={stay} dose={dose} datedRound={datedRound} />
      ))}
    </View>
  );
}

function RecentDoses({ stay }: { stay: StayRead }): ReactNode {
  const { timezone } = useBoxLocation(stay.boxId);
  const nowMs = useNowMs();
  const rounds = useCacheSelector((cache) => [
    ...listLateDoses(cache, stay, timezone, nowMs),
    ...listTodayDoses(cache, stay, timezone, nowMs),
  ]);
  if (rounds.length === 0) return null;

  return (
    <>
      <Divider />
      <LastSyncNotice />
      {rounds.map(({ datedRound, doses }) => (
        <DoseGroup
          key={`${datedRound.date} ${datedRound.round}`}
          stay={stay}
          datedRound={datedRound}
          doses={doses}
        />
      ))}
    </>
  );
}

export function CareLinesCard({ stay }: { stay: StayRead }): ReactNode {
  if (stay.careLines.length === 0)
    return (
      isOpenStay(stay) && (
        <ListCard>
          <ListItem
            title={t("round.care.title")}
            subtitle={t("round.care.emptyHint")}
            leading={<IconBadge icon={Utensils} />}
            onPress={() => openCareEditor(stay.id)}
          />
        </ListCard>
      )
    );

  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <Text variant="label">{t("round.care.title")}</Text>
        {isOpenStay(stay) && (
          <TextButton
            label={t("common.edit")}
            accessibilityLabel={t("round.care.edit")}
            onPress={() => openCareEditor(stay.id)}
          />
        )}
      </View>
      {stay.careLines.map((line) => (
        <CareLineRow key={line.id} line={line} />
      ))}
      {stay.status === "in" && <RecentDoses stay={stay} />}
    </Card>
  );
}
