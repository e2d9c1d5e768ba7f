import { formatStayDates } from "@faunaday/shared/domains/boarding/formatters/stays";
import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import { partition, sortBy } from "es-toolkit";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { COMPACT_AVATAR_SIZE, CompactRow } from "@/components/ui/CompactRow";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { openStay } from "@/features/boarding/navigation";
import { StayStatusBadge } from "@/features/boarding/StayBadges";
import { useBoxLocation } from "@/features/boarding/stayHooks";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

const PREVIEW_ROW_COUNT = 3;

function ClientStayRow({ stay }: { stay: StayRead }): ReactNode {
  const { timezone } = useBoxLocation(stay.boxId);
  const animal = useRecord("animals", stay.animalId);
  const box = useRecord("boxes", stay.boxId);
  return (
    <CompactRow
      title={animal?.name ?? ""}
      titleSuffix={t(`boarding.kinds.${stay.kind}`)}
      subtitle={joinDetails(formatStayDates(stay, timezone, useToday()), box?.name)}
      leading={<AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
      trailing={<StayStatusBadge stay={stay} />}
      onPress={() => openStay(stay.id)}
    />
  );
}

/** Open stays, soonest first, then finished ones, latest first. */
export function ClientStaysSection({ clientId }: { clientId: string }): ReactNode {
  const stays = useCacheSelector((cache) => cache.listByField("stays", "clientId", clientId));
  const [openStays, finishedStays] = partition(sortBy(stays, ["plannedIn"]), isOpenStay);
  return (
    <PreviewSection
      title={t("boarding.stays")}
      rows={[...openStays, ...finishedStays.reverse()]}
      maxRowCount={PREVIEW_ROW_COUNT}
      renderRow={(stay) => <ClientStayRow stay={stay} />}
    />
  );
}
