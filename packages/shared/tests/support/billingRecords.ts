import { buildOrganisation, buildRecord } from "./records";

const ENTRY_FIELDS = {
  clientId: "client-1",
  locationId: "location-1",
  animalId: null,
  stayId: null,
  staffUserId: null,
  amountMinor: 2000,
  voidedAt: null,
  voidedById: null,
  voidReason: null,
};

export const buildBillingOrganisation = (fields = {}) =>
  buildOrganisation({
    modules: [...buildOrganisation().modules, "billing"],
    nightPriceMinor: 2500,
    daycarePriceMinor: 1800,
    ...fields,
  });

export const buildCharge = (fields = {}) =>
  buildRecord({
    ...ENTRY_FIELDS,
    id: "charge-1",
    kind: "other",
    appointmentId: null,
    description: "Wormer",
    chargedAt: "2027-05-04T09:00:00Z",
    ...fields,
  });

export const buildPayment = (fields = {}) =>
  buildRecord({
    ...ENTRY_FIELDS,
    id: "payment-1",
    method: "card",
    paidAt: "2027-05-04T09:05:00Z",
    ...fields,
  });

export const buildPricedItems = (priceMinor, fields = {}) => [
  {
    treatmentTypeId: "treatment-1",
    minutes: 60,
    order: 0,
    priceMinor,
    isCustomPrice: null,
    ...fields,
  },
];
