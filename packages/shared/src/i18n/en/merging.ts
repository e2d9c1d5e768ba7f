export const merging = {
  action: "Merge into…",
  duplicate: "Duplicate",
  kept: "Kept",
  records: "Two records become one",
  choices: "Which is right?",
  combined: "Also kept",
  submit: "Merge",
  irreversible: "This can’t be undone",
  clients: {
    title: "Merge clients",
    hint: "For a client who was entered twice",
    explanation: "Animals, bookings, history and files move to the kept client.",
    done: "Clients merged",
  },
  animals: {
    title: "Merge animals",
    hint: "For an animal that was entered twice",
    explanation: "Bookings, history, health records and files move to the kept animal.",
    done: "Animals merged",
  },
  source: "Duplicate: {{name}}",
  noOtherAnimal: {
    title: "No other animal",
    message:
      "Only two animals of the same client can be merged. Move one to the other’s client first.",
  },
  errors: {
    merge_different_clients: "These animals belong to different clients. Move one of them first.",
    merge_open_stay:
      "One of them has a stay that is reserved or under way. Cancel or finish it first.",
    merge_pedigree: "One of them is in a pedigree or a litter, so they can’t be merged.",
    merge_text_too_long: "Their notes or alerts are too long to keep together. Shorten one first.",
    record_changed: "A colleague has just changed this. Check it, then try again.",
    client_not_deleted: "A colleague has restored this client, so they weren’t erased.",
    record_erased: "This client has been erased.",
    record_merged: "Someone merged this record into another, which was left as it is.",
  },
};
