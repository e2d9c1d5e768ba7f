import type { MediaRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { DocumentPage } from "./DocumentPage";
import { FileSummary } from "./FileSummary";
import { PhotoPage } from "./PhotoPage";
import { VideoPage } from "./VideoPage";

export interface ViewerPageProps {
  media: MediaRead;
  /** False for a neighbour of the page in view. A neighbour has no controls and fetches no original. */
  isActive: boolean;
  /** A page locks swiping while it needs horizontal drags itself, to pan or to seek. */
  isSwipeLocked: boolean;
  onSwipeLockChange: (isLocked: boolean) => void;
}

export function ViewerPage(props: ViewerPageProps): ReactNode {
  if (props.media.kind === "photo") return <PhotoPage {...props} />;
  if (!props.isActive) return <FileSummary media={props.media} />;
  return props.media.kind === "video" ? <VideoPage {...props} /> : <DocumentPage {...props} />;
}
