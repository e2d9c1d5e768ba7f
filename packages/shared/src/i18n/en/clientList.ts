export const clientList = {
  filter: "Filter",
  filters: { all: "All", here: "Here now", rebook: "To rebook", owes: "Owes" },
  showAll: "Show everyone",
  noMatch: "Nobody under “{{filter}}” matches “{{query}}”.",
  empty: {
    owes: { title: "Nobody owes you", message: "Clients who pay later show up here." },
    here: { title: "Nobody is here now", message: "Animals show up here once they have arrived." },
    rebook: {
      title: "Nobody to rebook",
      message:
        "Anyone who is past their usual time between visits, with nothing booked, shows up here.",
    },
  },
  attendance: { dueNow: "Due now", next: "Next {{date}}", last: "Last {{date}}" },
  columns: {
    name: "Name",
    ownerAndBreed: "Owner and breed",
    microchip: "Microchip",
    visit: "Visit",
  },
  rebook: {
    weeksAgo_zero: "A few days ago",
    weeksAgo_one: "1 week ago",
    weeksAgo_other: "{{count}} weeks ago",
    book: "Book {{name}}",
    textBody:
      "Hi {{clientName}}, {{animalName}} is due for another visit to {{businessName}}. Would you like to book a time?",
  },
};
