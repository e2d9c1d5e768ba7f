import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BookingRequestsScreen } from "@/features/online-booking/BookingRequestsScreen";

export default function BookingRequestsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["calendar"]}>
      <BookingRequestsScreen />
    </RequireAccess>
  );
}
