import type { ReactNode } from "react";

export function BoardingHomeSection(): ReactNode {
  return null;
}
