import { diaryCategoryField } from "@faunaday/shared/domains/boarding/schemas/diaryEntry";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { DiaryEntryEditorScreen } from "@/features/boarding/diary/DiaryEntryEditorScreen";

export default function NewDiaryEntryRoute(): ReactNode {
  const { stayId, category } = useLocalSearchParams<{ stayId?: string; category?: string }>();
  return (
    <RequireAccess requirements={["boarding"]}>
      <DiaryEntryEditorScreen
        stayId={stayId}
        category={diaryCategoryField.safeParse(category).data}
      />
    </RequireAccess>
  );
}
