import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import type { StayRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { BadgeRow } from "@/components/ui/Badge";
import { Card, Divider } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { AnimalSummaryCard } from "@/features/animals/AnimalSummaryCard";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useAccess } from "@/stores/access";
import { useRecord } from "@/stores/records";

import { CareCard } from "./CareCard";
import { StayTimes } from "./StayTimes";
import { StayKindBadge, StayStatusBadge } from "../StayBadges";
import { useBoxLocation } from "../stayHooks";
import { VaccinationNotice } from "../VaccinationNotice";

export function StaySummary({ stay }: { stay: StayRead }): ReactNode {
  const box = useRecord("boxes", stay.boxId);
  const { timezone } = useBoxLocation(stay.boxId);
  const canSeeAnimals = useAccess().calendar;
  const badges = (
    <>
      <StayKindBadge kind={stay.kind} />
      <StayStatusBadge stay={stay} />
      <UnsentMarker recordId={stay.id} />
    </>
  );
  return (
    <>
      {canSeeAnimals ? (
        <AnimalSummaryCard
          animalId={stay.animalId}
          clientId={stay.clientId}
          detail={box?.name}
          badges={badges}
        >
          <Divider />
          <StayTimes stay={stay} timezone={timezone} />
        </AnimalSummaryCard>
      ) : (
        <Card>
          <Text variant="section">{box?.name}</Text>
          <BadgeRow>{badges}</BadgeRow>
          <StayTimes stay={stay} timezone={timezone} />
        </Card>
      )}
      {isOpenStay(stay) && <VaccinationNotice stay={stay} timezone={timezone} />}
      <CareCard stay={stay} />
    </>
  );
}
