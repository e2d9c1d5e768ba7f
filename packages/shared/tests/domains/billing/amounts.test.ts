import { parseAmount } from "../../../src/domains/billing/rules/amountParsing";
import { countBillableUnits } from "../../../src/domains/billing/rules/stayUnits";
import { createPaymentSchema, priceListSchema } from "../../../src/domains/billing/schemas/amounts";
import { getDeviceLocale, setDeviceLocale } from "../../../src/formatters/locale";
import {
  formatAmount,
  formatAmountInput,
  formatShortAmount,
  getDecimalCount,
} from "../../../src/formatters/money";
import { loadVectors } from "../../support/contracts";

function setLanguage(languageTag) {
  setDeviceLocale({ ...getDeviceLocale(), languageTag });
}

beforeEach(() => setLanguage("en-GB"));

test.each(loadVectors("currency-decimals.json"))("$name", ({ currency, expected }) => {
  expect(getDecimalCount(currency)).toBe(expected);
});

test.each(loadVectors("billable-units.json"))(
  "$name",
  ({ kind, start, end, timezone, expected }) => {
    expect(countBillableUnits(kind, start, end, timezone)).toBe(expected);
  },
);

test.each([
  ["en-GB", "GBP", "12.50", 1250],
  ["en-GB", "GBP", "12,50", 1250],
  ["en-GB", "GBP", "19.99", 1999],
  ["en-GB", "GBP", ".5", 50],
  ["en-GB", "GBP", "12.", 1200],
  ["en-GB", "GBP", " £ 1,250.5 ", 125_050],
  ["en-GB", "GBP", "1,250", 125_000],
  ["en-GB", "GBP", "1.250", "ambiguous"],
  ["en-GB", "GBP", "12.5055", "tooPrecise"],
  ["en-GB", "GBP", "1,2,3", "invalid"],
  ["en-GB", "GBP", "12 50", "invalid"],
  ["en-GB", "GBP", "-5", "invalid"],
  ["en-GB", "GBP", "$5", "invalid"],
  ["en-GB", "GBP", "1e3", "invalid"],
  ["en-GB", "GBP", "100000000", "tooLarge"],
  ["en-GB", "USD", "$5", 500],
  ["en-IN", "INR", "1,25,000", 12_500_000],
  ["de-DE", "EUR", "12,50 €", 1250],
  ["de-DE", "EUR", "12.50", 1250],
  ["de-DE", "EUR", "1.250", 125_000],
  ["de-DE", "EUR", "1,250", "ambiguous"],
  ["de-CH", "CHF", "1’250.50", 125_050],
  ["ja-JP", "JPY", "１，２５０", 1250],
  ["ja-JP", "JPY", "12.50", "tooPrecise"],
  ["en-GB", "KWD", "1.250", 1250],
  ["en-GB", "KWD", "1,250", "ambiguous"],
  ["ar-KW", "KWD", "١٢٫٥", 12_500],
])("%s parses %s %j as %j", (languageTag, currency, text, expected) => {
  setLanguage(languageTag);

  expect(parseAmount(text, currency)).toBe(expected);
});

describe.each(["en-GB", "de-DE", "fr-FR"])("in %s", (languageTag) => {
  test.each(["GBP", "JPY", "KWD"])("a formatted %s amount parses to itself", (currency) => {
    setLanguage(languageTag);

    const texts = [formatAmount(1_234_567, currency), formatAmountInput(1250, currency)];

    expect(texts.map((text) => parseAmount(text, currency))).toEqual([1_234_567, 1250]);
  });
});

test("a short amount omits only zero decimals", () => {
  expect([4800, 4850].map((amount) => formatShortAmount(amount, "GBP"))).toEqual(["£48", "£48.50"]);
});

test.each([
  ["", "Enter an amount."],
  ["0", "Enter an amount above zero."],
  ["1.5", "This currency has no decimals."],
])("a payment of %j yen gets the error %j", (amount, expected) => {
  const { error } = createPaymentSchema("JPY").safeParse({ amount });

  expect(error.issues[0]).toMatchObject({ path: ["amount"], message: expected });
});

test("a price list reports an error at the treatment's field", () => {
  const { error } = priceListSchema.safeParse({
    currency: "GBP",
    treatmentPrices: { bath: "twenty" },
    nightPrice: "",
    daycarePrice: "18",
    arePricesShownOnline: false,
  });

  expect(error.issues.map((issue) => issue.path)).toEqual([["treatmentPrices", "bath"]]);
});
