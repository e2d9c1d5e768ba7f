import { formatCachedAmount } from "@faunaday/shared/domains/billing/formatters/ledger";
import { getBalance } from "@faunaday/shared/domains/billing/selectors/balances";
import { getDeletionImpact } from "@faunaday/shared/domains/workflows/actions/deletion";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { compact } from "es-toolkit";

import { confirmAction, showMessage } from "@/stores/feedback";

/** Confirms the deletion of a client or an animal, with the count of affected bookings. */
export async function confirmDeletion(
  cache: RecordCache,
  name: string,
  animalIds: readonly string[],
  clientId?: string,
): Promise<boolean> {
  const isClient = clientId !== undefined;
  const { futureAppointments, reservedStays, checkedInStay } = getDeletionImpact(
    cache,
    animalIds,
    clientId,
  );
  if (checkedInStay) {
    await showMessage(
      t("animals.deletion.blockedTitle", { name }),
      isClient
        ? t("animals.errors.animal_checked_in")
        : t("animals.deletion.blockedMessage", { name }),
    );
    return false;
  }

  const balanceMinor = getBalance(cache, clientId);
  const consequences = compact([
    balanceMinor !== 0 &&
      t(balanceMinor > 0 ? "billing.balance.deletionOwes" : "billing.balance.deletionCredit", {
        amount: formatCachedAmount(cache, Math.abs(balanceMinor)),
      }),
    isClient && animalIds.length > 0 && t("animals.deletion.animals", { count: animalIds.length }),
    futureAppointments.length > 0 &&
      t("animals.deletion.appointments", { count: futureAppointments.length }),
    reservedStays.length > 0 && t("animals.deletion.stays", { count: reservedStays.length }),
    t("animals.deletion.history"),
  ]);
  return confirmAction({
    title: t("animals.deletion.title", { name }),
    message: consequences.join("\n"),
    confirmLabel: t("common.delete"),
    isDestructive: true,
  });
}
