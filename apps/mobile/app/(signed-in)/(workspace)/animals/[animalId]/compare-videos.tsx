import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { VideoComparisonScreen } from "@/features/media/comparison/VideoComparisonScreen";

export default function VideoComparisonRoute(): ReactNode {
  const { animalId, mediaId } = useLocalSearchParams<{ animalId: string; mediaId?: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <VideoComparisonScreen animalId={animalId} mediaId={mediaId} />
    </RequireAccess>
  );
}
