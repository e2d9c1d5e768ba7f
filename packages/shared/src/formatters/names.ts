import { compact } from "es-toolkit";

import { t } from "../i18n/translate";
import type { ClientRead } from "../types/api";

export function formatClientName(
  client: (Pick<ClientRead, "firstName" | "lastName"> & { erasedAt?: string | null }) | undefined,
): string {
  if (client?.erasedAt) return t("clients.erasure.name");
  return client ? `${client.firstName} ${client.lastName}`.trim() : "";
}

export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => Array.from(word ?? "")[0])
    .join("")
    .toUpperCase();
}

/**
 * Lets a line break before "@" or a dot instead of inside a word. The result holds zero-width
 * spaces, so it is for display and never for copying.
 */
export function formatEmail(email: string): string {
  return email.replace(/[@.]/g, "\u200B$&");
}

/** Groups an ISO microchip's 15 digits in threes. Other formats are shown as typed. */
export function formatMicrochip(microchip: string): string {
  return /^\d{15}$/.test(microchip) ? microchip.replace(/(\d{3})(?=\d)/g, "$1 ") : microchip;
}

/** Joins the non-empty parts of a subtitle: "Hannah Clarke · Cockapoo". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(" · ");
}
