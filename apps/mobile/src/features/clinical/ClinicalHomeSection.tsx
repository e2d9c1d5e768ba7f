import type { ReactNode } from "react";

export function ClinicalHomeSection(): ReactNode {
  return null;
}
