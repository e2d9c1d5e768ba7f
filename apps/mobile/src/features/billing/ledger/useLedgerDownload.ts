import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import type { Download } from "@/stores/useDownload";

/** Downloads a receipt or a statement, after sending the changes that affect the client's balance. */
export function useLedgerDownload(clientId: string): (download: Download) => void {
  const belongsToClient = (record: { clientId: string | null }): boolean =>
    record.clientId === clientId;
  return useSyncedDownload({
    clients: ({ id }) => id === clientId,
    appointments: belongsToClient,
    stays: belongsToClient,
    charges: belongsToClient,
    payments: belongsToClient,
  }).startDownload;
}
