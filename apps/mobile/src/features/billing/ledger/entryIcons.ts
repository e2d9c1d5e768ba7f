import type { ChargeKind } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import Tag from "lucide-react-native/icons/tag";

import type { Tone } from "@/theme/tones";

export const getChargeBadge = createEnumLookup<ChargeKind, { icon: LucideIcon; tone: Tone }>(
  {
    appointment: { icon: CalendarCheck, tone: "accent" },
    boarding: { icon: Moon, tone: "boarding" },
    daycare: { icon: Sun, tone: "daycare" },
    other: { icon: Tag, tone: "neutral" },
  },
  { icon: Tag, tone: "neutral" },
);
