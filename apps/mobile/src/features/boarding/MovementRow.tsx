import { formatDueTime } from "@faunaday/shared/domains/boarding/formatters/stays";
import { isStayOverdue, isTransitionAllowed } from "@faunaday/shared/domains/boarding/rules/stays";
import { formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListItem } from "@/components/ui/ListItem";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useNowMs, useToday } from "@/stores/clock";
import { useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { openStay } from "./navigation";
import { StayKindBadge, StayStatusBadge } from "./StayBadges";
import { useGuestName } from "./stayHooks";
import { useStayTransition } from "./useStayTransition";

export type MovementDirection = "in" | "out";

interface MovementProps {
  stay: StayRead;
  direction: MovementDirection;
}

/** The recorded time, or the button that records it. */
function MovementAction({ stay, direction }: MovementProps): ReactNode {
  const { timezone } = useActiveLocation();
  const name = useGuestName(stay.animalId);
  const changeStatus = useStayTransition(stay);
  const isOverdue = isStayOverdue(stay, useNowMs());
  const recordedAt = direction === "in" ? stay.checkedInAt : stay.checkedOutAt;

  if (recordedAt) {
    const label = t(`boarding.${direction}At`, { time: formatTime(recordedAt, timezone) });
    return <Badge tone="success" icon={Check} label={label} />;
  }
  if (!isTransitionAllowed(stay.status, direction))
    return <Badge label={t("boarding.home.notArrived")} />;
  return (
    <Button
      label={t(`boarding.transitions.${direction}.action`)}
      accessibilityLabel={t(`boarding.transitions.${direction}.namedAction`, { name })}
      size="small"
      variant={direction === "in" || isOverdue ? "primary" : "secondary"}
      onPress={() => changeStatus(direction)}
    />
  );
}

export function MovementRow({ stay, direction }: MovementProps): ReactNode {
  const { timezone } = useActiveLocation();
  const today = useToday();
  const animal = useRecord("animals", stay.animalId);
  const name = useGuestName(stay.animalId);
  const box = useRecord("boxes", stay.boxId);
  const isOverdue = isStayOverdue(stay, useNowMs());
  const plannedTime = direction === "in" ? stay.plannedIn : stay.plannedOut;
  const isPlannedToday = toLocalDate(plannedTime, timezone) === today;
  return (
    <ListItem
      title={name}
      subtitle={joinDetails(
        formatDueTime(plannedTime, timezone, today),
        isPlannedToday && box?.name,
      )}
      leading={<AnimalAvatar animal={animal} />}
      action={<MovementAction stay={stay} direction={direction} />}
      statusRecord={stay}
      onPress={() => openStay(stay.id)}
    >
      <BadgeRow>
        {direction === "out" && isOverdue ? (
          <StayStatusBadge stay={stay} />
        ) : (
          <StayKindBadge kind={stay.kind} />
        )}
        {animal?.alertText ? (
          <Badge tone="danger" icon={TriangleAlert} label={animal.alertText} />
        ) : null}
        <UnsentMarker recordId={stay.id} />
      </BadgeRow>
    </ListItem>
  );
}
