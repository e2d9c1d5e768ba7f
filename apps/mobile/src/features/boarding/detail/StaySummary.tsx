import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import Clock from "lucide-react-native/icons/clock";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { AnimalSummaryCard } from "@/features/animals/AnimalSummaryCard";
import { StayPriceCard } from "@/features/billing/prices/StayPriceCard";
import { composeText } from "@/features/clients/contactLinks";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useAccess } from "@/stores/access";
import { useRecord } from "@/stores/records";

import { CareCard } from "./CareCard";
import { RelatedBookingsCard } from "./RelatedBookingsCard";
import { StayTimes } from "./StayTimes";
import { CareLinesCard } from "../care/CareLinesCard";
import { StayKindBadge, StayStatusBadge } from "../StayBadges";
import { useBoxLocation } from "../stayHooks";
import { VaccinationNotice } from "../VaccinationNotice";

function TextOwnerButton({ stay }: { stay: StayRead }): ReactNode {
  const client = useRecord("clients", stay.clientId);
  const phone = client?.phone;
  if (!phone) return null;
  const label = t("boarding.detail.textName", { name: formatClientName(client) });
  return (
    <IconButton
      icon={MessageSquare}
      tone="accent"
      label={label}
      onPress={() => composeText(phone)}
    />
  );
}

export function StaySummary({ stay }: { stay: StayRead }): ReactNode {
  const box = useRecord("boxes", stay.boxId);
  const { timezone } = useBoxLocation(stay.boxId);
  const canSeeAnimals = useAccess().calendar;
  const statusRow = (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Text variant="section" className="shrink grow">
        {box?.name}
      </Text>
      <View className="shrink flex-row flex-wrap gap-1.5">
        <StayKindBadge kind={stay.kind} />
        <StayStatusBadge stay={stay} />
      </View>
      <UnsentMarker recordId={stay.id} />
    </View>
  );
  return (
    <>
      {canSeeAnimals ? (
        <AnimalSummaryCard
          animalId={stay.animalId}
          clientId={stay.clientId}
          contactAction={<TextOwnerButton stay={stay} />}
        >
          <Divider />
          {statusRow}
          <StayTimes stay={stay} timezone={timezone} />
        </AnimalSummaryCard>
      ) : (
        <Card>
          {statusRow}
          <StayTimes stay={stay} timezone={timezone} />
        </Card>
      )}
      {isOpenStay(stay) && <VaccinationNotice stay={stay} timezone={timezone} />}
      {stay.corrections.map(({ event, previousTime, authorName, reason }, index) => (
        <Notice
          key={index}
          tone="neutral"
          icon={Clock}
          title={t(`stayMovements.correction.${event}`, {
            time: formatDateTime(previousTime, timezone),
          })}
          message={joinDetails(authorName, reason)}
        />
      ))}
      <CareLinesCard stay={stay} />
      <CareCard stay={stay} />
      <StayPriceCard stay={stay} />
      {stay.status !== "cancelled" && <RelatedBookingsCard stay={stay} timezone={timezone} />}
    </>
  );
}
