import type { HttpClient } from "../http/httpClient";
import type {
  AuthResponse,
  InviteAcceptance,
  InviteCreate,
  InviteLookup,
  InvitePreview,
  InviteRead,
  IssuedInvite,
  PageInviteRead,
} from "../types/api";

export async function fetchInvites(http: HttpClient): Promise<InviteRead[]> {
  return (await http.get<PageInviteRead>("/invites")).data.items;
}

export async function createInvite(http: HttpClient, body: InviteCreate): Promise<IssuedInvite> {
  return (await http.post<IssuedInvite>("/invites", body)).data;
}

export async function resendInvite(http: HttpClient, inviteId: string): Promise<IssuedInvite> {
  return (await http.post<IssuedInvite>(`/invites/${inviteId}/resend`)).data;
}

export async function cancelInvite(http: HttpClient, inviteId: string): Promise<void> {
  await http.delete(`/invites/${inviteId}`);
}

export async function previewInvite(http: HttpClient, body: InviteLookup): Promise<InvitePreview> {
  return (await http.post<InvitePreview>("/auth/invite/preview", body)).data;
}

export async function acceptInvite(
  http: HttpClient,
  body: InviteAcceptance,
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>("/auth/invite/accept", body)).data;
}
