import type { DiaryEntryRead } from "@faunaday/shared/types/api";

import { useAccess } from "@/stores/access";
import { useWorkspace } from "@/stores/workspace";

/** An operator may change only their own entries. An undefined entry is a new one. */
export function useCanEditEntry(entry: DiaryEntryRead | undefined): boolean {
  const { userId } = useWorkspace();
  return useAccess().manager || !entry || entry.authorId === userId;
}
