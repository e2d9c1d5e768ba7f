import type { MediaRead } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import Play from "lucide-react-native/icons/play";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Photo } from "@/components/ui/Photo";
import { useMediaFile } from "@/stores/media";
import { useRuntime } from "@/stores/runtime";

export const getMediaKindIcon = createEnumLookup(
  { photo: ImageIcon, video: Play, document: FileText },
  FileText,
);

function PhotoPreview({ media }: { media: MediaRead }): ReactNode {
  const { uri } = useMediaFile(media, "thumbnail");
  return (
    <View className="flex-1 items-center justify-center bg-surfaceMuted">
      {uri ? (
        <Photo uri={uri} />
      ) : (
        <Icon icon={getMediaKindIcon("photo")} color="textMuted" size={22} />
      )}
    </View>
  );
}

/** Shows the server's still or, until there is one, a frame of the device's own copy. */
function VideoPreview({ media }: { media: MediaRead }): ReactNode {
  const { VideoStill } = useRuntime().services;
  const still = useMediaFile(media, "thumbnail");
  const original = useMediaFile(media, "original", { isDeferred: true });
  return (
    <View className="flex-1 items-center justify-center bg-accentSoft">
      {still.uri ? <Photo uri={still.uri} /> : null}
      {!still.uri && original.uri ? <VideoStill key={original.uri} uri={original.uri} /> : null}
      <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
        <Icon icon={Play} color="accentText" size={13} />
      </View>
    </View>
  );
}

/** Fills its parent with a thumbnail or a still, or else with the kind's icon above children. */
export function MediaPreview({
  media,
  children,
}: PropsWithChildren<{ media: MediaRead }>): ReactNode {
  if (media.kind === "photo") return <PhotoPreview media={media} />;
  if (media.kind === "video") return <VideoPreview media={media} />;
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-accentSoft px-2">
      <Icon icon={getMediaKindIcon(media.kind)} color="accentText" size={22} />
      {children}
    </View>
  );
}
