import { compact } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import { toLocalDate } from "../../../time/time";
import type { MediaRead } from "../../../types/api";
import { getPairForDate, listPhotoPairs } from "../selectors/media";

/**
 * A photo without a pair joins the pair of the date on which it was added. A photo that already has
 * tag in that pair receives the previous tag of photo, so one change swaps a reversed pair.
 */
export function buildTagChange(
  cache: RecordCache,
  photo: MediaRead,
  tag: MediaRead["tag"],
  timezone: string,
): Mutation[] {
  if (tag === "none") return compact([buildUpdateMutation("media", photo, { tag })]);

  const { animalId, pairId, createdAt } = photo;
  const pair =
    listPhotoPairs(cache, animalId).find(({ id }) => id === pairId) ??
    getPairForDate(cache, animalId, toLocalDate(createdAt, timezone), timezone);
  const replacedPhoto = pair[tag];
  return compact([
    replacedPhoto && buildUpdateMutation("media", replacedPhoto, { tag: photo.tag }),
    buildUpdateMutation("media", photo, { tag, pairId: pair.id }),
  ]);
}
