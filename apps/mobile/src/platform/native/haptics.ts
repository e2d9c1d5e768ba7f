import { noop } from "es-toolkit";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticKind } from "../PlatformServices";

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  success: () => impactAsync(ImpactFeedbackStyle.Light),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
};

/** Does nothing on a device without a haptic engine. */
export function playHaptic(kind: HapticKind): void {
  HAPTICS[kind]().catch(noop);
}
