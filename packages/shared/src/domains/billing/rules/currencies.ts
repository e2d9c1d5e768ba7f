import countryToCurrency from "country-to-currency";
import { groupBy, once, sortBy } from "es-toolkit";

import type { OrganisationRead } from "../../../types/api";
import { getDeviceCountryCode, listCountries } from "../../identity/rules/countries";

const FALLBACK_CURRENCY = "USD";
const CURRENCIES_BY_COUNTRY: Record<string, string> = countryToCurrency;

export interface Currency {
  code: string;
  countryNames: string[];
}

function getCountryCurrency(countryCode: string | null): string {
  return CURRENCIES_BY_COUNTRY[countryCode ?? ""] ?? FALLBACK_CURRENCY;
}

/** The stored currency, or the default of an organisation that has none yet. */
export function getCurrency(organisation: OrganisationRead | undefined): string {
  return (
    organisation?.currency ??
    getCountryCurrency(organisation?.countryCode ?? getDeviceCountryCode())
  );
}

export const listCurrencies = once((): Currency[] => {
  const countriesByCurrency = groupBy(listCountries(), ({ code }) => getCountryCurrency(code));
  const currencies = Object.entries(countriesByCurrency).map(([code, countries]) => ({
    code,
    countryNames: countries.map((country) => country.name),
  }));
  return sortBy(currencies, ["code"]);
});
