import { isStayOverdue } from "@faunaday/shared/domains/boarding/rules/stays";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayKind, StayRead, StayStatus } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import type { LucideIcon } from "lucide-react-native";
import House from "lucide-react-native/icons/house";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { RowMark } from "@/components/ui/CompactRow";
import { useNowMs } from "@/stores/clock";
import { TONES, type Tone } from "@/theme/tones";

export const STAY_KINDS: readonly StayKind[] = ["boarding", "daycare"];
export const getStayKindIcon = createEnumLookup<StayKind, LucideIcon>(
  { boarding: Moon, daycare: Sun },
  House,
);

export const getStayKindTone = createEnumLookup<StayKind, Tone>(
  { boarding: "boarding", daycare: "daycare" },
  "neutral",
);

const getStatusTone = createEnumLookup<StayStatus, Tone>(
  {
    reserved: "accent",
    in: "success",
    out: "neutral",
    cancelled: "neutral",
  },
  "neutral",
);

export function StayKindBadge({
  kind,
  value,
}: {
  kind: StayKind;
  value?: string | number;
}): ReactNode {
  const name = t(`boarding.kinds.${kind}`);
  const label = value === undefined ? name : t("boarding.board.kindCount", { kind: name, value });
  return <Badge tone={getStayKindTone(kind)} icon={getStayKindIcon(kind)} label={label} />;
}

export function StayStatusBadge({ stay }: { stay: StayRead }): ReactNode {
  return isStayOverdue(stay, useNowMs()) ? (
    <Badge tone="danger" icon={TriangleAlert} label={t("boarding.overdue")} />
  ) : (
    <Badge tone={getStatusTone(stay.status)} label={t(`boarding.statuses.${stay.status}`)} />
  );
}

export function StayKindMark({ kind }: { kind: StayKind }): ReactNode {
  const color = TONES[getStayKindTone(kind)].foreground;
  return <RowMark icon={getStayKindIcon(kind)} color={color} label={t(`boarding.kinds.${kind}`)} />;
}
