import { toClockTime } from "../../src/time/time";

/** Hermes on iOS validates against NSTimeZone.knownTimeZoneNames, which has one name per zone. */
const KNOWN_TIMEZONES = [
  "America/Argentina/Buenos_Aires",
  "America/Los_Angeles",
  "Asia/Calcutta",
  "Asia/Ho_Chi_Minh",
  "Europe/Kiev",
  "UTC",
];

const { DateTimeFormat } = Intl;

beforeEach(() => {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (!KNOWN_TIMEZONES.includes(options.timeZone))
      throw new RangeError("Incorrect timeZone information provided");
    return new DateTimeFormat(locale, options);
  });
});

test.each([
  ["Asia/Saigon", "19:00"],
  ["America/Buenos_Aires", "09:00"],
  ["US/Pacific", "05:00"],
  ["Asia/Kolkata", "17:30"],
  ["Europe/Kyiv", "15:00"],
  ["Etc/UTC", "12:00"],
  ["Etc/GMT+5", "07:00"],
  ["Etc/GMT-10", "22:00"],
])("timezone=%s converts although Intl rejects that name", (timezone, expectedClockTime) => {
  expect(toClockTime("2027-05-04T12:00:00Z", timezone)).toBe(expectedClockTime);
});
