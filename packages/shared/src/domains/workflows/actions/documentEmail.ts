import { isEqual } from "es-toolkit";

import { isPending, type Mutation } from "../../../offline/queue/mutation";
import { buildCommandMutation, buildPatch } from "../../../offline/queue/mutationBuilders";
import { listMissingContents } from "../../../offline/session/documentContents";
import type { Workspace } from "../../../offline/session/Workspace";
import type { DocumentEmail } from "../../../types/api";
import { getDocumentContents, type AnimalDocument } from "../selectors/documents";

/** Undefined if the same email is already queued. */
export function buildDocumentEmail(
  workspace: Workspace,
  document: AnimalDocument,
  clientId: string,
): Mutation | undefined {
  const { kind, animal, recordId } = document;
  const mutation = buildCommandMutation(
    "email-document",
    { kind, recordId, clientId } satisfies DocumentEmail,
    [buildPatch("animals", animal.id, {})],
  );
  const pendingMutations = workspace.queue.mutations.filter(isPending);
  if (pendingMutations.some(({ request }) => isEqual(request, mutation.request))) return undefined;

  const contents = getDocumentContents(workspace.cache, document);
  return {
    ...mutation,
    otherReferencedIds: [recordId, clientId],
    awaitedRecordIds: listMissingContents(workspace, contents).recordIds,
  };
}
