/** The scenes that `npm test` checks: one for each kind of screen. The others are tagged @extended. */
const SCENE_NAMES_BY_GROUP = {
  "signed-out": ["sign-in-invalid"],
  "new-user": ["onboarding"],
  salon: [
    "home",
    "day",
    "month",
    "appointment",
    "appointment-menu",
    "appointment-cancel",
    "appointment-edit",
    "appointment-overlap",
    "booking-request",
    "search",
    "clients",
    "client",
    "client-edit",
    "animal",
    "animal-edit",
    "health-due",
    "weights",
    "media",
    "sync-rejected",
  ],
  settings: ["menu", "hours", "staff-member", "import-review"],
  kennel: ["home", "boxes", "stay", "stay-new", "register"],
  breeder: ["litter", "pedigree"],
  vet: ["report", "report-edit"],
  physio: ["plan"],
  public: ["booking-treatments", "booking-confirmed"],
};

export const CORE_SCENE_IDS = Object.entries(SCENE_NAMES_BY_GROUP).flatMap(
  ([groupName, sceneNames]) => sceneNames.map((sceneName) => `${groupName}/${sceneName}`),
);
