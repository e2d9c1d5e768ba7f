import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MediaViewerScreen } from "@/features/media/viewer/MediaViewerScreen";

export default function MediaViewerRoute(): ReactNode {
  const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      {/* From iOS 26 a swipe anywhere goes back, which would take over the viewer's own swipe. */}
      <Stack.Screen options={{ animation: "fade", gestureEnabled: false }} />
      <MediaViewerScreen mediaId={mediaId} />
    </RequireAccess>
  );
}
