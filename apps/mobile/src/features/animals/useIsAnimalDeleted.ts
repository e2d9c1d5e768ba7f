import { useRecord } from "@/stores/records";

/** A deleted animal's files, stays, reports and plans are read-only. */
export function useIsAnimalDeleted(animalId: string | undefined): boolean {
  return Boolean(useRecord("animals", animalId)?.deletedAt);
}
