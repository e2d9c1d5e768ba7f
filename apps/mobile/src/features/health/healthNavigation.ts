import { router } from "expo-router";

export function openNewHealthRecord(params: {
  animalId: string;
  previousDoseId?: string;
  name?: string;
}): void {
  router.push({ pathname: "/health-records/new", params });
}

export function openNewWeightEntry(animalId: string): void {
  router.push({ pathname: "/weight-entries/new", params: { animalId } });
}
