import { MINUTE_MS } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";

import { PastBookingNotice } from "@/components/forms/PastBookingNotice";

/** A walk-in is often booked a few minutes after it began. */
const GRACE_PERIOD_MS = 15 * MINUTE_MS;

/** From the returned instant on, a booking at start counts as past. */
export function getPastCutoffMs(start: string): number {
  return Date.parse(start) + GRACE_PERIOD_MS;
}

export function PastStartNotice({ start }: { start: string }): ReactNode {
  return <PastBookingNotice kind="appointment" cutoffMs={getPastCutoffMs(start)} />;
}
