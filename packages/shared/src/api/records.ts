import type { HttpClient } from "../http/httpClient";
import type { AnimalMerge, ClientMerge } from "../types/api";

export type ClientMergeField = NonNullable<ClientMerge["preferredFields"]>[number];
export type AnimalMergeField = NonNullable<AnimalMerge["preferredFields"]>[number];
export type MergeField = ClientMergeField | AnimalMergeField;

interface MergeRequest {
  collection: "clients" | "animals";
  recordId: string;
  body: { intoId: string; preferredFields: readonly MergeField[] };
  seenVersion: number | undefined;
}

export async function mergeRecord(
  http: HttpClient,
  { collection, recordId, body, seenVersion }: MergeRequest,
): Promise<void> {
  await http.post(`/${collection}/${recordId}/merge`, body, { params: { seenVersion } });
}

export async function eraseClient(http: HttpClient, clientId: string): Promise<void> {
  await http.post(`/clients/${clientId}/erase`);
}
