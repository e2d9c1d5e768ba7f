import { compact, isNil } from "es-toolkit";

import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import type { OrganisationRead, TreatmentTypeRead } from "../../../types/api";
import { normaliseModules } from "../../identity/rules/modules";
import { getCurrency } from "../rules/currencies";
import type { PriceListValues } from "../schemas/amounts";

/** The records that a price list form was opened with. */
export interface PriceList {
  organisation: OrganisationRead;
  treatmentTypes: readonly TreatmentTypeRead[];
}

export function buildBillingActivation(organisation: OrganisationRead): Mutation | undefined {
  return buildUpdateMutation("organisations", organisation, {
    modules: normaliseModules([...organisation.modules, "billing"]),
    currency: getCurrency(organisation),
  });
}

/**
 * A treatment's first price also applies to its open bookings. After a change of currency every price
 * is sent, because the same integer may then be another amount.
 */
export function buildPriceListUpdate(
  { organisation, treatmentTypes }: PriceList,
  { treatmentPrices, ...settings }: PriceListValues,
): Mutation[] {
  const isSameCurrency = settings.currency === getCurrency(organisation);
  const baseOrganisation = isSameCurrency
    ? organisation
    : { ...organisation, nightPriceMinor: undefined, daycarePriceMinor: undefined };

  return compact([
    buildUpdateMutation("organisations", baseOrganisation, settings),
    ...treatmentTypes.map((treatmentType) =>
      buildUpdateMutation(
        "treatmentTypes",
        {
          ...treatmentType,
          priceMinor: isSameCurrency ? (treatmentType.priceMinor ?? null) : undefined,
        },
        { priceMinor: treatmentPrices.find(({ id }) => id === treatmentType.id)?.priceMinor },
        { requestOptions: { pricesOpenBookings: isNil(treatmentType.priceMinor) } },
      ),
    ),
  ]);
}
