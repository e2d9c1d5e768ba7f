import type { ReactNode } from "react";

export function BreedingHomeSection(): ReactNode {
  return null;
}
