import { compact, uniq } from "es-toolkit";

import type { BusinessType, Module } from "../../../types/api";

/** Every organisation also has the calendar, which cannot be disabled. */
export const OPTIONAL_MODULES = [
  "grooming",
  "boarding",
  "clinic",
  "physio",
  "breeding",
  "billing",
] as const;

const MODULE_BY_BUSINESS_TYPE: Record<BusinessType, Module> = {
  grooming: "grooming",
  boarding: "boarding",
  breeder: "breeding",
  clinic: "clinic",
  physio: "physio",
  freelance_vet: "clinic",
};

/** Removes duplicates, sorts, and adds the calendar. A module that this app does not know is kept. */
export function normaliseModules(modules: readonly Module[]): Module[] {
  const knownModules = OPTIONAL_MODULES.filter((module) => modules.includes(module));
  return uniq(["calendar", ...knownModules, ...modules]);
}

export function getDefaultModules(businessTypes: readonly BusinessType[]): Module[] {
  return normaliseModules(compact(businessTypes.map((type) => MODULE_BY_BUSINESS_TYPE[type])));
}
