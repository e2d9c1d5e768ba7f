import type { ReactNode } from "react";

export function BookingRequestsSection(): ReactNode {
  return null;
}
