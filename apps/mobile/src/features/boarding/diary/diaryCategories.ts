import type { DiaryCategory } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import type { LucideIcon } from "lucide-react-native";
import Footprints from "lucide-react-native/icons/footprints";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import StickyNote from "lucide-react-native/icons/sticky-note";
import Utensils from "lucide-react-native/icons/utensils";

import type { Tone } from "@/theme/tones";

export const getDiaryCategoryStyle = createEnumLookup<
  DiaryCategory,
  { icon: LucideIcon; tone: Tone }
>(
  {
    meal: { icon: Utensils, tone: "warning" },
    walk: { icon: Footprints, tone: "success" },
    health: { icon: HeartPulse, tone: "danger" },
    note: { icon: StickyNote, tone: "accent" },
  },
  { icon: StickyNote, tone: "neutral" },
);
