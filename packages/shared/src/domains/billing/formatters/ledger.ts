import { formatAmount, formatShortAmount } from "../../../formatters/money";
import { joinDetails } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { PaymentRead } from "../../../types/api";
import { getCurrency } from "../rules/currencies";
import { isCharge, type LedgerEntry } from "../rules/ledger";

function getPaymentKind({ amountMinor, animalId }: PaymentRead): "refund" | "deposit" | "payment" {
  if (amountMinor < 0) return "refund";
  return animalId ? "deposit" : "payment";
}

/** "Nell · Full groom, Nails" or "Paid · Card". */
export function describeEntry(cache: RecordCache, entry: LedgerEntry): string {
  const animalName = cache.getRecord("animals", entry.animalId)?.name;
  if (isCharge(entry)) return joinDetails(animalName, entry.description);
  return joinDetails(
    animalName,
    t(`billing.paymentKinds.${getPaymentKind(entry)}`),
    t(`billing.methods.${entry.method}`),
  );
}

/** "Owes £52", "£20 in credit" or "Nothing to pay". */
export function describeBalance(balanceMinor: number, currency: string): string {
  if (balanceMinor === 0) return t("billing.balance.settled");
  const amount = formatShortAmount(Math.abs(balanceMinor), currency);
  return t(balanceMinor > 0 ? "billing.balance.owes" : "billing.balance.credit", { amount });
}

/** Formats in the currency of the cache's organisation. */
export function formatCachedAmount(cache: RecordCache, amountMinor: number): string {
  return formatAmount(amountMinor, getCurrency(cache.getRecord("organisations", cache.orgId)));
}
