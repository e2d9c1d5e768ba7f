export const home = {
  week: "The week",
  nextAppointments: "Next appointments",
  shortcuts: { book: "Book", newStay: "New stay", newReport: "New report", breeding: "Breeding" },
  empty: {
    title: "Nothing scheduled today",
    noAppointmentsTitle: "No appointments today",
    finishedTitle: "No more appointments today",
    message: "Visits you book will show up here.",
  },
  team: {
    title: "Team today",
    openCalendar: "Open calendar",
    booked: "{{count}} booked",
    freeNow: "free now",
    freeAt: "free at {{time}}",
    timeOff: "time off",
  },
  setup: {
    title: "Get set up",
    client: "Add your first client",
    appointment: "Book an appointment",
    treatments: "Check your treatments",
    hours: "Check your opening hours",
  },
};
