import type { ReactNode } from "react";

export function HomeVisitsSection(): ReactNode {
  return null;
}
