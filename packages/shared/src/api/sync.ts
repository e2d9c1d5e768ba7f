import type { HttpClient } from "../http/httpClient";
import type { ChangeFeedPage, HistoryPage } from "../types/api";

export async function fetchChanges(
  http: HttpClient,
  cursor: string | undefined,
): Promise<ChangeFeedPage> {
  return (await http.get<ChangeFeedPage>("/sync/changes", { params: { cursor, limit: 2000 } }))
    .data;
}

export async function fetchHistoryPage(
  http: HttpClient,
  path: string,
  cursor: string | null,
): Promise<HistoryPage> {
  return (await http.get<HistoryPage>(path, { params: { cursor, limit: 500 } })).data;
}
