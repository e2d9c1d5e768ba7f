import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BookingRequestScreen } from "@/features/online-booking/request/BookingRequestScreen";

export default function BookingRequestRoute(): ReactNode {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <BookingRequestScreen requestId={requestId} />
    </RequireAccess>
  );
}
