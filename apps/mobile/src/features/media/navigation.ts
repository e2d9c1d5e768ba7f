import type { MediaRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";

/** Swiping in the viewer moves through the other media of the same animal. */
export function openMediaViewer(mediaId: string): void {
  router.push(`/media/${mediaId}`);
}

export function openVideoComparison({ id, animalId }: MediaRead): void {
  router.push(`/animals/${animalId}/compare-videos?mediaId=${id}`);
}
