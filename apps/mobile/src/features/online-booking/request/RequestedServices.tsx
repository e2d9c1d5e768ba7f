import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ColorDot } from "@/components/ui/ColorDot";
import { StayKindBadge } from "@/features/boarding/StayBadges";
import { useCacheSelector } from "@/stores/records";

export function RequestedServices({ request }: { request: BookingRequestRead }): ReactNode {
  const treatmentTypes = useCacheSelector((cache) =>
    compact(request.items.map((item) => cache.getRecord("treatmentTypes", item.treatmentTypeId))),
  );
  return (
    <BadgeRow>
      {request.stayKind ? <StayKindBadge kind={request.stayKind} /> : null}
      {treatmentTypes.map(({ id, name, colorHex }) => (
        <Badge key={id} label={name} leading={<ColorDot color={colorHex} />} />
      ))}
    </BadgeRow>
  );
}
