import type { HttpClient } from "../http/httpClient";
import type {
  LogoReplacement,
  OrganisationCreate,
  OrganisationRead,
  PageOrganisationRead,
} from "../types/api";

export async function fetchOrganisations(http: HttpClient): Promise<OrganisationRead[]> {
  return (await http.get<PageOrganisationRead>("/organisations")).data.items;
}

export async function createOrganisation(
  http: HttpClient,
  body: OrganisationCreate,
): Promise<OrganisationRead> {
  return (await http.post<OrganisationRead>("/organisations", body)).data;
}

export async function replaceLogo(
  http: HttpClient,
  orgId: string,
  body: LogoReplacement,
): Promise<void> {
  await http.put(`/organisations/${orgId}/logo`, body);
}
