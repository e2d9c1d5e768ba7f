import { DEMO_PASSWORD } from "../accounts";
import type { SceneGroup } from "../scene";

/** The daily screens of the busy demo business. */
export const oakfield: SceneGroup = {
  name: "oakfield",
  prepareAccount: async () => ({ login: { email: "anna@example.com", password: DEMO_PASSWORD } }),
  scenes: [
    { name: "home", path: "/" },
    { name: "requests", path: "/booking-requests" },
    { name: "day", path: "/calendar" },
    { name: "boxes", path: "/boxes" },
    { name: "planner", path: "/boxes?view=planner" },
    { name: "clients", path: "/clients" },
  ],
};
