import { getPedigree, listAncestors } from "@faunaday/shared/domains/breeding/selectors/pedigree";
import type { AnimalRead } from "@faunaday/shared/types/api";

import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useWorkspace } from "@/stores/workspace";

export function useAnimalPdf(animal: AnimalRead): { sharePdf: () => void; isDownloading: boolean } {
  const { cache } = useWorkspace();
  const { startDownload, isDownloading } = useSyncedDownload({
    animals: ({ id }) =>
      [animal, ...listAncestors(getPedigree(cache, animal))].some((shown) => shown.id === id),
    clients: ({ id }) => id === animal.clientId,
    healthRecords: ({ animalId }) => animalId === animal.id,
    weightEntries: ({ animalId }) => animalId === animal.id,
  });
  return {
    sharePdf: () =>
      startDownload({ path: `/animals/${animal.id}/pdf`, title: animal.name, format: "pdf" }),
    isDownloading,
  };
}
