import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

export function AnimalPlansSection(_props: { animal: AnimalRead }): ReactNode {
  return null;
}
