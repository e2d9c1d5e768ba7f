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
    { name: "month", path: "/calendar?view=month" },
    { name: "reassign", path: "/calendar/reassign" },
    { name: "boxes", path: "/boxes" },
    { name: "planner", path: "/boxes?view=planner" },
    { name: "round", path: "/boxes?view=round" },
    { name: "round-offline", path: "/boxes?view=round", isOffline: true },
    { name: "on-site", path: "/stays/on-site" },
    { name: "stay-request", path: "/booking-requests", buttons: [/Fern/] },
    { name: "clients", path: "/clients" },
  ],
};
