import type { ReactNode } from "react";

import { TakingsPill } from "@/features/billing/takings/TakingsPill";
import { OverduePill } from "@/features/boarding/movements/OverduePill";
import { RoundPill } from "@/features/boarding/round/RoundPill";
import { WeightLossPills } from "@/features/breeding/litters/WeightLossPills";
import { ReassignmentPill } from "@/features/calendar/reassignment/ReassignmentPill";
import { BookingRequestsPill } from "@/features/online-booking/BookingRequestsPill";
import type { MainActivity } from "@/stores/useMainActivity";

/** In order of urgency. Each pill checks its own access, and renders nothing for a count of 0. */
export function AttentionPills({ firstTradeName }: { firstTradeName: MainActivity }): ReactNode {
  return (
    <>
      <WeightLossPills />
      <OverduePill />
      {firstTradeName === "stays" && <RoundPill />}
      <BookingRequestsPill />
      <ReassignmentPill />
      {firstTradeName !== "stays" && <RoundPill />}
      <TakingsPill />
    </>
  );
}
