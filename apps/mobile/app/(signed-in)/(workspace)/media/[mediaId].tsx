import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MediaViewerScreen } from "@/features/media/viewer/MediaViewerScreen";

export default function MediaViewerRoute(): ReactNode {
  const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      {/* The full-screen back gesture of iOS 26 would conflict with the viewer's swipe. */}
      <Stack.Screen options={{ animation: "fade", gestureEnabled: false }} />
      <MediaViewerScreen mediaId={mediaId} />
    </RequireAccess>
  );
}
