export const visits = {
  steps: { arrived: "Arrived", ready: "Ready", collected: "Collected" },
  markStep: {
    arrived: "Mark {{name}} as arrived",
    ready: "Mark {{name}} as ready",
    collected: "Mark {{name}} as collected",
  },
  stepRecorded: {
    arrived: "{{name}} has arrived",
    ready: "{{name}} is ready",
    collected: "{{name}} was collected",
  },
  stepCleared: { arrived: "{{name}} hasn’t arrived yet", ready: "{{name}} isn’t ready yet" },
  nextStepHint: "Tap to record",
  markDone: "Mark {{name}} as done",
  here: "Here",
  withStaff: "With {{staffName}}",
  repeats_one: "Every week",
  repeats_other: "Every {{count}} weeks",
  note: {
    title: "This visit",
    label: "Note for this visit",
    placeholder: "Add a note for this visit",
    save: "Save note",
  },
};
