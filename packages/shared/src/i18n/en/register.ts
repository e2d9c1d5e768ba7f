export const register = {
  title: "Register",
  heading: "Entry and exit register",
  description: "One row for every check-in and check-out, with the animal, client and box.",
  period: "Period",
  from: "From",
  to: "To",
  presets: {
    lastSevenDays: "Last 7 days",
    thisMonth: "This month",
    lastMonth: "Last month",
    thisYear: "This year",
    lastYear: "Last year",
  },
  format: "Format",
  formats: { pdf: "PDF", xlsx: "Spreadsheet" },
  detailed: "Detailed",
  detailedHint:
    "Adds species, breed, sex, birth date, microchip, and the client’s address and phone.",
  allLocations: "All locations",
  allLocationsHint: "When this is off, only {{location}} is included.",
  download: "Download and share",
  fileTitle: "Register {{from}} to {{to}}",
  errors: {
    register_range_reversed: "The end date can’t be before the start date.",
    register_range_too_long: "Choose a period of up to 366 days.",
  },
};
