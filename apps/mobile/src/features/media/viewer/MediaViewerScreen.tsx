import { listAnimalMedia } from "@faunaday/shared/domains/records/selectors/media";
import type { MediaRead } from "@faunaday/shared/types/api";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { useCacheSelector, useRecord } from "@/stores/records";
import { ThemeVariables } from "@/theme/ThemeVariables";
import { fixedColors } from "@/theme/tokens";
import { ColorSchemeContext } from "@/theme/useColors";

import { MediaPager } from "./MediaPager";
import { ViewerActions } from "./ViewerActions";
import { ViewerHeader } from "./ViewerHeader";
import { ViewerPage } from "./ViewerPage";

interface MediaViewerProps {
  mediaList: readonly MediaRead[];
  initialMediaId: string;
}

function MediaViewer({ mediaList, initialMediaId }: MediaViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [selection, setSelection] = useState({ id: initialMediaId, index: 0 });
  const [lockingMediaId, setLockingMediaId] = useState<string>();

  // The selection tracks its media id. After a deletion, the adjacent item is selected.
  const foundIndex = mediaList.findIndex(({ id }) => id === selection.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, mediaList.length - 1);
  const media = mediaList[index];
  if (!media) return null;
  if (media.id !== selection.id || index !== selection.index) setSelection({ id: media.id, index });

  function selectIndex(nextIndex: number): void {
    const nextMedia = mediaList[nextIndex];
    if (nextMedia) setSelection({ id: nextMedia.id, index: nextIndex });
    setLockingMediaId(undefined);
  }

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ViewerHeader
        media={media}
        index={index}
        count={mediaList.length}
        onSelectIndex={selectIndex}
      />
      <MediaPager
        mediaList={mediaList}
        index={index}
        isSwipeEnabled={lockingMediaId !== media.id}
        onSelectIndex={selectIndex}
        renderPage={(pageMedia) => (
          <ViewerPage
            media={pageMedia}
            isActive={pageMedia.id === media.id}
            isSwipeLocked={lockingMediaId === pageMedia.id}
            onSwipeLockChange={(isLocked) => setLockingMediaId(isLocked ? pageMedia.id : undefined)}
          />
        )}
      />
      <ViewerActions key={media.id} media={media} />
    </View>
  );
}

/** Dark in both themes. It closes when the animal's last file is deleted. */
export function MediaViewerScreen({ mediaId }: { mediaId: string }): ReactNode {
  const initialMedia = useRecord("media", mediaId);
  const [wasDeleted] = useState(Boolean(initialMedia?.deletedAt));
  const mediaList = useCacheSelector((cache) => listAnimalMedia(cache, initialMedia?.animalId));
  const isFound = initialMedia !== undefined && !wasDeleted;
  const isEmpty = mediaList.length === 0;

  useEffect(() => {
    if (isFound && isEmpty) goBack();
  }, [isFound, isEmpty]);

  if (!isFound) return <NotFoundScreen />;
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <ThemeVariables>
        <View className="flex-1" style={{ backgroundColor: fixedColors.viewerBackground }}>
          <MediaViewer mediaList={mediaList} initialMediaId={mediaId} />
        </View>
      </ThemeVariables>
    </ColorSchemeContext>
  );
}
