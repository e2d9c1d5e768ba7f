import type { HttpClient } from "../http/httpClient";
import type { SupportLink } from "../types/api";

/** The URL signs a browser in to the user's chat, and works only once. */
export async function createSupportUrl(http: HttpClient): Promise<string> {
  return (await http.post<SupportLink>("/support/tickets")).data.url;
}
