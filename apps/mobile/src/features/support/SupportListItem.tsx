import type { ReactNode } from "react";

export function SupportListItem(): ReactNode {
  return null;
}
