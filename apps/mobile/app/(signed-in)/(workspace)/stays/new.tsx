import { dateField } from "@faunaday/shared/forms/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { StayEditorScreen } from "@/features/boarding/editor/StayEditorScreen";

export default function NewStayRoute(): ReactNode {
  const { animalId, boxId, date, kind } = useLocalSearchParams<{
    animalId?: string;
    boxId?: string;
    date?: string;
    kind?: string;
  }>();
  return (
    <RequireAccess requirements={["boarding"]}>
      <StayEditorScreen
        prefill={{
          animalId,
          boxId,
          date: dateField.safeParse(date).data,
          kind: kind === "daycare" ? kind : undefined,
        }}
      />
    </RequireAccess>
  );
}
