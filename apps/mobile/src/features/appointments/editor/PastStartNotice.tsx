import { MINUTE_MS } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";

import { PastBookingNotice } from "@/components/forms/PastBookingNotice";

/** A walk-in is often booked a few minutes after it began. */
const GRACE_PERIOD_MS = 15 * MINUTE_MS;

export function PastStartNotice({ start }: { start: string }): ReactNode {
  return <PastBookingNotice kind="appointment" cutoffMs={Date.parse(start) + GRACE_PERIOD_MS} />;
}
