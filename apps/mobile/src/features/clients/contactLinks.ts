/** Opens the device's own apps for calls, texts, email and maps. */
import { t } from "@faunaday/shared/i18n/translate";
import { Linking, Platform } from "react-native";

import { showMessage } from "@/stores/feedback";

import { findPhoneNumber } from "./phoneNumbers";

function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showMessage(t("clients.contact.noAppTitle"), t("clients.contact.noAppMessage")),
  );
}

/** A phone field may also hold a local or foreign number, which is dialled as far as its first letter. */
function extractPhoneNumber(phone: string): string {
  const number =
    findPhoneNumber(phone) ?? /\+?\d[^a-z]*/i.exec(phone.split(" / ")[0] ?? "")?.[0] ?? "";
  return number.replace("(0)", "").replace(/[^\d+]/g, "");
}

export function callPhone(phone: string): void {
  openLink(`tel:${extractPhoneNumber(phone)}`);
}

export function composeText(phone: string, body?: string): void {
  const separator = Platform.OS === "ios" ? "&" : "?";
  openLink(
    `sms:${extractPhoneNumber(phone)}${body ? `${separator}body=${encodeURIComponent(body)}` : ""}`,
  );
}

export function composeEmail(email: string): void {
  openLink(`mailto:${encodeURIComponent(email).replace("%40", "@")}`);
}

export function openDirections(address: string): void {
  const query = encodeURIComponent(address);
  openLink(
    Platform.select({
      ios: `maps://?daddr=${query}`,
      android: `geo:0,0?q=${query}`,
      default: `https://www.openstreetmap.org/search?query=${query}`,
    }),
  );
}
