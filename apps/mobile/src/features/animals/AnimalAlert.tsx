import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";

/** Shown wherever the animal is booked or handled. */
export function AnimalAlert({ animal }: { animal: AnimalRead }): ReactNode {
  return (
    <>
      {animal.alertText ? <Notice tone="danger" title={animal.alertText} /> : null}
      <TextConflictNotice recordId={animal.id} field="alertText" />
    </>
  );
}
