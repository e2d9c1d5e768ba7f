import {
  formatGuestNames,
  formatOwnerName,
  listGuestAlerts,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import { joinDetails } from "@faunaday/shared/formatters/names";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { COMPACT_AVATAR_SIZE, CompactRow, type CompactRowProps } from "@/components/ui/CompactRow";
import { StatusChangeHighlight } from "@/components/ui/StatusChangeHighlight";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useCacheSelector, useRecord } from "@/stores/records";

import { openStay } from "./navigation";
import { StayKindMark } from "./StayBadges";

interface HouseholdRowProps extends Pick<CompactRowProps, "subtitle" | "action" | "trailing"> {
  stays: Household;
  /** Shown before the animals' own alerts. */
  warnings?: readonly string[];
  onOpenStay?: (stayId: string) => void;
}

/** The guests' names with their owner's. Pressing it opens the first stay. */
export function HouseholdRow({
  stays,
  warnings = [],
  onOpenStay = openStay,
  ...rowProps
}: HouseholdRowProps): ReactNode {
  const [firstStay] = stays;
  const animal = useRecord("animals", firstStay.animalId);
  const { guestNames, ownerName, alerts } = useCacheSelector((cache) => ({
    guestNames: formatGuestNames(cache, stays),
    ownerName: formatOwnerName(cache, firstStay),
    alerts: listGuestAlerts(cache, stays.filter(isOpenStay)),
  }));
  return (
    <StatusChangeHighlight record={firstStay}>
      <CompactRow
        {...rowProps}
        title={guestNames}
        titleSuffix={ownerName}
        marks={
          <>
            <StayKindMark kind={firstStay.kind} />
            <UnsentMarker recordId={firstStay.id} />
          </>
        }
        warning={joinDetails(...warnings, ...alerts)}
        leading={<AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
        onPress={() => onOpenStay(firstStay.id)}
      />
    </StatusChangeHighlight>
  );
}
