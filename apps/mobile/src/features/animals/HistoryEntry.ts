import type { Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";

import type { Tone } from "@/theme/tones";

/** A row of the animal record's timeline. Each module lists its own. */
export interface HistoryEntry {
  id: string;
  /** The instant that orders the timeline. The row shows its date. */
  occurredAt: string;
  title: string;
  detail?: string;
  icon: LucideIcon;
  tone: Tone;
  href: Href;
  /** The entry becomes part of this appointment's row. */
  appointmentId?: string | null;
  /** The preview sorts cancelled entries last. */
  isCancelled?: boolean;
}

export interface HistoryQuery {
  animalId: string;
  timezone: string;
  nowMs: number;
}
