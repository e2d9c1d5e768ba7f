import type { ReactNode } from "react";
import { WebView } from "react-native-webview";

// Links to any other origin open in the system's browser.
const ALLOWED_ORIGINS = ["file://*"];

/** WKWebView renders PDFs. Android's WebView does not. */
export function IosPdfView({ uri }: { uri: string }): ReactNode {
  return <WebView source={{ uri }} originWhitelist={ALLOWED_ORIGINS} />;
}
