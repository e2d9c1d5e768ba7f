export const home = {
  week: "The week",
  nextAppointments: "Next appointments",
  shortcuts: { book: "Book", bookVisit: "Book a visit" },
  empty: {
    title: "Nothing scheduled today",
    noAppointmentsTitle: "No appointments today",
    finishedTitle: "No more appointments today",
    message: "Visits you book will show up here.",
  },
  team: {
    title: "Team today",
    openCalendar: "Open calendar",
    booked_zero: "Nothing booked",
    booked_one: "1 booked",
    booked_other: "{{count}} booked",
    freeNow: "free now",
    freeAt: "free at {{time}}",
    timeOff: "time off",
  },
  setup: {
    title: "Get set up",
    steps: {
      client: "Add your first client",
      appointment: "Book an appointment",
      treatments: "Check your treatments",
      hours: "Check your opening hours",
      stay: "Reserve a stay",
      animal: "Add one of your animals",
      litter: "Record a mating or a litter",
    },
  },
};
