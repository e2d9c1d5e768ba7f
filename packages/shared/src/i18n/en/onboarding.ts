export const onboarding = {
  title: "Set up your business",
  businessName: "Business name",
  businessTypes: "What do you do? Choose all that apply.",
  businessTypeRequired: "Choose at least one.",
  locationName: "Location name",
  defaultLocationName: "Main location",
  timezone: "Time zone",
  timezoneSearch: "City or country",
  noTimezone: "No match. Try your country or its capital.",
  joinInstead: "Joining a team? Use your invite code",
  submit: "Get started",
};
