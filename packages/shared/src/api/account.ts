import type { HttpClient } from "../http/httpClient";
import type {
  AccountDeletion,
  DeletionEffect,
  PageDeletionEffect,
  PasswordChange,
  ProfileUpdate,
  UserRead,
} from "../types/api";

export async function fetchProfile(http: HttpClient): Promise<UserRead> {
  return (await http.get<UserRead>("/me")).data;
}

export async function updateProfile(http: HttpClient, body: ProfileUpdate): Promise<UserRead> {
  return (await http.patch<UserRead>("/me", body)).data;
}

export async function changePassword(http: HttpClient, body: PasswordChange): Promise<void> {
  await http.post("/me/password", body);
}

export async function resendConfirmationLink(http: HttpClient): Promise<void> {
  await http.post("/me/confirmation-mail");
}

export async function fetchDeletionEffects(http: HttpClient): Promise<DeletionEffect[]> {
  return (await http.get<PageDeletionEffect>("/me/deletion-effects")).data.items;
}

export async function deleteAccount(http: HttpClient, body: AccountDeletion): Promise<void> {
  await http.delete("/me", { data: body });
}
