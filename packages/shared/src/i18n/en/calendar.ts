export const calendar = {
  view: "Calendar view",
  views: { month: "Month", day: "Day" },
  previousWeek: "Previous week",
  nextWeek: "Next week",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  openDay: "Open day",
  closed: "Closed",
  notBookable: "Not bookable",
  moved: "Moved to {{time}}",
  reassigned: "Moved to {{staffName}}, {{time}}",
  emptyDay: { title: "Nothing booked", message: "Tap + to add an appointment." },
};
