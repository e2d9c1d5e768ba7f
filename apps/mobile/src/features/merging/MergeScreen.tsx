import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { useRecord } from "@/stores/records";

import { AnimalTargetPicker } from "./AnimalTargetPicker";
import { ClientTargetPicker } from "./ClientTargetPicker";
import { MergeReviewScreen } from "./MergeReviewScreen";

interface MergeScreenProps {
  /** The duplicate is either animalId or clientId. */
  animalId?: string;
  clientId?: string;
  /** The record to keep. Undefined until the user has chosen it. */
  intoId?: string;
}

export function MergeScreen({ animalId, clientId, intoId }: MergeScreenProps): ReactNode {
  const collection = animalId ? "animals" : "clients";
  const source = useRecord(collection, animalId ?? clientId);
  const target = useRecord(collection, intoId);
  if (!source) return <NotFoundScreen />;
  if (target) return <MergeReviewScreen source={source} target={target} />;
  return "species" in source ? (
    <AnimalTargetPicker source={source} />
  ) : (
    <ClientTargetPicker source={source} />
  );
}
