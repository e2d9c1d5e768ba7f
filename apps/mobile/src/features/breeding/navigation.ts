import type { HealthRecordKind } from "@faunaday/shared/types/api";
import { router } from "expo-router";

export function openLitter(litterId: string): void {
  router.push(`/litters/${litterId}`);
}

export function openNewLitter(parentId?: string): void {
  router.push({ pathname: "/litters/new", params: parentId ? { parentId } : {} });
}

/** previousDoseId prefills the form with the next dose of an earlier treatment. */
export function openLitterHealthForm(params: {
  litterId: string;
  kind: HealthRecordKind;
  previousDoseId?: string;
}): void {
  router.push({ pathname: "/litters/[litterId]/health", params });
}

export function openNewOwnAnimal(): void {
  router.push("/animals/new");
}

export function openPedigree(animalId: string): void {
  router.push(`/animals/${animalId}/pedigree`);
}
