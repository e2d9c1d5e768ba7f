import { hasErrorCode } from "../http/errors";
import type { HttpClient } from "../http/httpClient";
import type {
  AuthResponse,
  LoginRequest,
  PasswordResetConfirmation,
  PasswordResetRequest,
  RefreshTokenRequest,
  SignupRequest,
} from "../types/api";

export async function signUpUser(http: HttpClient, body: SignupRequest): Promise<AuthResponse> {
  return (await http.post<AuthResponse>("/auth/signup", body)).data;
}

export async function logInUser(http: HttpClient, body: LoginRequest): Promise<AuthResponse> {
  return (await http.post<AuthResponse>("/auth/login", body)).data;
}

/** accessToken identifies the account, so that the server can report its deletion. */
export async function refreshTokens(
  http: HttpClient,
  { accessToken, refreshToken }: Omit<AuthResponse, "user">,
): Promise<AuthResponse> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return (await http.post<AuthResponse>("/auth/refresh", { refreshToken }, { headers })).data;
}

/** accessToken may be expired. The server checks its account before it reads refreshToken. */
function fetchAccountError(http: HttpClient, accessToken: string): Promise<unknown> {
  return refreshTokens(http, { accessToken, refreshToken: "expired" }).then(
    () => undefined,
    (error: unknown) => error,
  );
}

export async function fetchIsAccountDeleted(
  http: HttpClient,
  accessToken: string,
): Promise<boolean> {
  return hasErrorCode(await fetchAccountError(http, accessToken), "account_deleted");
}

/** True if a restored backup lacks the account. */
export async function fetchIsAccountMissing(
  http: HttpClient,
  accessToken: string,
): Promise<boolean> {
  return hasErrorCode(await fetchAccountError(http, accessToken), "account_not_found");
}

export async function logOutUser(http: HttpClient, body: RefreshTokenRequest): Promise<void> {
  await http.post("/auth/logout", body);
}

export async function requestPasswordReset(
  http: HttpClient,
  body: PasswordResetRequest,
): Promise<void> {
  await http.post("/auth/password-reset", body);
}

export async function confirmPasswordReset(
  http: HttpClient,
  body: PasswordResetConfirmation,
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>("/auth/password-reset/confirm", body)).data;
}
