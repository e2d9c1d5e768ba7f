import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildCommandMutation, buildPatch } from "../../../offline/queue/mutationBuilders";
import { getCurrentInstant } from "../../../time/time";
import { buildWeightRemovalPatches } from "../../records/actions/health";
import type { LineCollection, ReportLine } from "../selectors/reportLines";

/** Removes a signed line from the animal's record. Its report still lists it, with reason. */
export function buildLineWithdrawal(
  cache: RecordCache,
  collection: LineCollection,
  line: ReportLine,
  { reason, authorName }: { reason: string; authorName: string },
): Mutation {
  return buildCommandMutation("withdraw", { reason }, [
    buildPatch(collection, line.id, {
      deletedAt: getCurrentInstant(),
      withdrawnByName: authorName,
      withdrawalReason: reason,
    }),
    ...("weightKg" in line ? buildWeightRemovalPatches(cache, line) : []),
  ]);
}
