import { formatTimeRange } from "../../src/formatters/dates";
import { getDeviceLocale, setDeviceLocale } from "../../src/formatters/locale";
import { formatAge } from "../../src/formatters/quantities";
import { formatInstant, listWeekDates, toClockTime, toInstantMs } from "../../src/time/time";

test("formats an hour that does not exist in the device's zone", () => {
  expect(toClockTime("2027-03-14T01:30:00Z", "Europe/Rome")).toBe("02:30");
});

test.each([
  ["an ordinary time", "2027-05-04", "10:00", "2027-05-04T08:00:00Z"],
  ["the end of the day", "2027-05-04", "24:00", "2027-05-04T22:00:00Z"],
  ["a skipped time", "2027-03-28", "02:30", "2027-03-28T01:30:00Z"],
  ["a repeated time", "2027-10-31", "02:30", "2027-10-31T00:30:00Z"],
])("converts %s to an instant", (_description, date, clockTime, expected) => {
  expect(formatInstant(toInstantMs(date, clockTime, "Europe/Rome"))).toBe(expected);
});

test("a week can start on Sunday", () => {
  expect(listWeekDates("2027-05-04", 6)[0]).toBe("2027-05-02");
});

test.each([
  ["2027-05-01", "3 days"],
  ["2027-03-09", "8 weeks"],
  ["2026-05-05", "11 months"],
  ["2023-03-01", "4 y 2 m"],
])("an animal born on %s is %s old", (birthDate, expected) => {
  expect(formatAge(birthDate, "2027-05-04")).toBe(expected);
});

test.each([
  ["09:15", "10:00–11:15am"],
  ["10:15", "10:00am–12:15pm"],
])("a 12-hour range that ends at %s UTC is formatted as %s", (endTime, expected) => {
  setDeviceLocale({ ...getDeviceLocale(), uses24HourClock: false });

  expect(
    formatTimeRange(
      { start: "2027-05-04T08:00:00Z", end: `2027-05-04T${endTime}:00Z` },
      "Europe/Rome",
    ),
  ).toBe(expected);
});
