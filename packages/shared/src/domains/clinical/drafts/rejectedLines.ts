/** Weight, vaccine and medicine lines that arrived after their report was signed or deleted. */
import { pickBy } from "es-toolkit";

import { getTargetPatch, type QueuedMutation } from "../../../offline/queue/mutation";
import type { Workspace } from "../../../offline/session/Workspace";
import { generateId } from "../../../offline/storage/ids";
import type { RecordOf } from "../../../types/records";
import { LINE_COLLECTIONS, type LineCollection } from "../selectors/reportLines";

interface RejectedLine {
  creation: QueuedMutation;
  /** Includes the edits that are blocked behind creation. */
  line: RecordOf<LineCollection>;
}

function isLineCreation(mutation: QueuedMutation): boolean {
  const { collection, isCreation = false } = getTargetPatch(mutation);
  return isCreation && LINE_COLLECTIONS.some((name) => name === collection);
}

export function listRejectedLines({ cache, queue }: Workspace, reportId: string): RejectedLine[] {
  return queue.rejectedMutations
    .filter(isLineCreation)
    .map((creation) => {
      const { id } = getTargetPatch(creation);
      const patches = queue.mutations.map(getTargetPatch).filter((patch) => patch.id === id);
      return { creation, line: cache.applyPatches(id, patches) as RecordOf<LineCollection> };
    })
    .filter(({ line }) => line.visitReportId === reportId);
}

/** Queue the creation of toReportId first. */
export async function moveRejectedLines(
  workspace: Workspace,
  fromReportId: string,
  toReportId: string,
): Promise<void> {
  for (const { creation, line } of listRejectedLines(workspace, fromReportId)) {
    const { request } = creation;
    const patch = getTargetPatch(creation);
    const fields = {
      ...pickBy(line, (_value, name) => name in (request.body ?? {})),
      id: generateId(),
      visitReportId: toReportId,
    };
    if (!line.deletedAt)
      await workspace.saveMutations({
        request: { ...request, body: { ...request.body, ...fields } },
        recordPatches: [{ ...patch, id: fields.id, fields: { ...patch.fields, ...fields } }],
      });
    await workspace.queue.discardRejected(creation);
  }
}

export async function discardRejectedLines(workspace: Workspace, reportId: string): Promise<void> {
  for (const { creation } of listRejectedLines(workspace, reportId))
    await workspace.queue.discardRejected(creation);
}
