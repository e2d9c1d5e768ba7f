import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { DiaryEntryEditorScreen } from "@/features/boarding/diary/DiaryEntryEditorScreen";

export default function EditDiaryEntryRoute(): ReactNode {
  const { diaryEntryId } = useLocalSearchParams<{ diaryEntryId: string }>();
  return (
    <RequireAccess requirements={["boarding"]}>
      <DiaryEntryEditorScreen entryId={diaryEntryId} />
    </RequireAccess>
  );
}
