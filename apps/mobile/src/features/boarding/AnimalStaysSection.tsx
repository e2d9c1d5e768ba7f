import { formatStayDates } from "@faunaday/shared/domains/boarding/formatters/stays";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { listAnimalStays } from "@faunaday/shared/domains/boarding/selectors/stays";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, StayRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { EmptySection } from "@/components/ui/EmptySection";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

import { openNewStay, openStay } from "./navigation";
import { getStayKindIcon, getStayKindTone, StayStatusBadge } from "./StayBadges";
import { useBoxLocation } from "./stayHooks";

const PREVIEW_COUNT = 3;

function StayListItem({ stay }: { stay: StayRead }): ReactNode {
  const { timezone } = useBoxLocation(stay.boxId);
  const box = useRecord("boxes", stay.boxId);
  const today = useToday();
  return (
    <ListItem
      title={formatStayDates(stay, timezone, today)}
      subtitle={joinDetails(t(`boarding.kinds.${stay.kind}`), box?.name)}
      leading={<IconBadge icon={getStayKindIcon(stay.kind)} tone={getStayKindTone(stay.kind)} />}
      statusRecord={stay}
      trailing={isOpenStay(stay) ? <StayStatusBadge stay={stay} /> : undefined}
      onPress={() => openStay(stay.id)}
    />
  );
}

/** Open stays, soonest first. Finished ones are in the history. */
export function AnimalStaysSection({ animal }: { animal: AnimalRead }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const allStays = useCacheSelector((cache) => listAnimalStays(cache, animal.id));
  const stays = allStays.filter(isOpenStay);
  const canReserve = !animal.deletedAt && !animal.deceasedOn;
  const addStay = (): void => openNewStay({ animalId: animal.id });
  if (stays.length === 0)
    return canReserve && <EmptySection label={t("boarding.newStay")} onPress={addStay} />;

  const title = t("boarding.stays");
  const visibleStays = isExpanded ? stays : stays.slice(0, PREVIEW_COUNT);
  const expandAction = createSeeAllAction(title, stays.length, () => setIsExpanded(true));
  return (
    <Section title={title} action={visibleStays.length < stays.length ? expandAction : undefined}>
      <ListCard>
        {visibleStays.map((stay) => (
          <StayListItem key={stay.id} stay={stay} />
        ))}
        {canReserve && <AddListItem title={t("boarding.newStay")} onPress={addStay} />}
      </ListCard>
    </Section>
  );
}
