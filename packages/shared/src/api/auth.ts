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
  { accessToken, refreshToken }: AuthResponse,
): Promise<AuthResponse> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return (await http.post<AuthResponse>("/auth/refresh", { refreshToken }, { headers })).data;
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
