import { breeder } from "./breeder";
import { physio, vet } from "./clinical";
import { kennel } from "./kennel";
import { newUser, signedOut } from "./newAccount";
import { salon } from "./salon";
import { settings } from "./settings";
import type { SceneGroup } from "../scene";

const LARGE_TEXT = { name: "large-text", fontScale: 2 };
const US_LOCALE = { name: "en-us", locale: "en-US" };

/** Repeats some of a group's scenes with other device settings. */
function createVariant(variant, group: SceneGroup, sceneNames: string[]): SceneGroup {
  const scenes = sceneNames.map((sceneName) => {
    const scene = group.scenes.find(({ name }) => name === sceneName);
    if (!scene) throw new Error(`group=${group.name} has no scene named ${sceneName}`);
    return scene;
  });
  return { ...group, ...variant, name: `${variant.name}-${group.name}`, scenes };
}

export const VARIANT_GROUPS = [
  createVariant(LARGE_TEXT, signedOut, ["sign-in"]),
  createVariant(LARGE_TEXT, newUser, ["onboarding"]),
  createVariant(LARGE_TEXT, salon, [
    "home",
    "day",
    "month",
    "appointment",
    "appointment-edit",
    "appointment-cancel",
    "booking-request",
    "clients",
    "client",
    "animal",
    "client-edit",
    "animal-edit",
    "health-due",
    "weights",
    "sync-rejected",
  ]),
  createVariant(LARGE_TEXT, settings, [
    "menu",
    "hours-day",
    "staff",
    "staff-member",
    "treatment-edit",
  ]),
  createVariant(LARGE_TEXT, kennel, ["home", "boxes", "stay", "stay-edit"]),
  createVariant(LARGE_TEXT, breeder, ["litter", "litter-weights", "pedigree", "visit"]),
  createVariant(LARGE_TEXT, vet, ["home", "report-edit"]),
  createVariant(LARGE_TEXT, physio, ["plan"]),
  createVariant(US_LOCALE, salon, ["home", "day", "month", "appointment-edit"]),
  createVariant(US_LOCALE, settings, ["hours-day"]),
  createVariant(US_LOCALE, kennel, ["home", "boxes", "stay-edit"]),
];
