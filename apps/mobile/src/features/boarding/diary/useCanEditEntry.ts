import type { DiaryEntryRead } from "@faunaday/shared/types/api";

import { useIsAnimalDeleted } from "@/features/animals/useIsAnimalDeleted";
import { useAccess } from "@/stores/access";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

/** An operator may change only their own entries. An undefined entry is a new one. */
export function useCanEditEntry(entry: DiaryEntryRead | undefined): boolean {
  const { userId } = useWorkspace();
  const { manager } = useAccess();
  const isReadOnly = useIsAnimalDeleted(useRecord("stays", entry?.stayId)?.animalId);
  return !isReadOnly && (manager || !entry || entry.authorId === userId);
}
