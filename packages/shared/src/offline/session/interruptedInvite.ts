/**
 * The invite whose recipient left to reset their password. It is stored on the device, because the
 * link in the reset email may open another browser tab or restart the app.
 */
import type { SyncPlatform } from "../storage/platform";

const STORE_NAME = "interruptedInvite";

export function saveInterruptedInvite(
  platform: SyncPlatform,
  email: string,
  code: string,
): Promise<void> {
  return platform.openStore(STORE_NAME).writeEntries([[email, code]]);
}

/** Resolves to the code that is stored for email, and empties the store. */
export async function takeInterruptedInvite(
  platform: SyncPlatform,
  email: string,
): Promise<string | undefined> {
  const code = await platform.openStore(STORE_NAME).readValue(email);
  await clearInterruptedInvite(platform);
  return code;
}

export function clearInterruptedInvite(platform: SyncPlatform): Promise<void> {
  return platform.openStore(STORE_NAME).clearEntries();
}
