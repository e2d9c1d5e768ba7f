import type { BusinessType, Module } from "../../../types/api";

/** Every organisation also has the calendar, which cannot be disabled. */
export const OPTIONAL_MODULES = ["grooming", "boarding", "clinic", "physio", "breeding"] as const;

const MODULE_BY_BUSINESS_TYPE: Record<BusinessType, Module> = {
  grooming: "grooming",
  boarding: "boarding",
  breeder: "breeding",
  clinic: "clinic",
  physio: "physio",
  freelance_vet: "clinic",
};

/** Removes duplicates, sorts, and adds the calendar. */
export function normaliseModules(modules: readonly Module[]): Module[] {
  return ["calendar", ...OPTIONAL_MODULES.filter((module) => modules.includes(module))];
}

export function getDefaultModules(businessTypes: readonly BusinessType[]): Module[] {
  return normaliseModules(businessTypes.map((type) => MODULE_BY_BUSINESS_TYPE[type]));
}
