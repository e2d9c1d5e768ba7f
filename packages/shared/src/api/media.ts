import type { HttpClient } from "../http/httpClient";

export async function reportFailedUpload(http: HttpClient, mediaId: string): Promise<void> {
  await http.post(`/media/${mediaId}/upload-failure`);
}
