import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

export function BeforeAfterSection(_props: { appointment: AppointmentRead }): ReactNode {
  return null;
}
