import type { ReactNode } from "react";

export function HealthDueSection(): ReactNode {
  return null;
}
