import type { DiaryCategory } from "@faunaday/shared/types/api";
import { router } from "expo-router";

export type StayPrefill = { animalId?: string; boxId?: string; date?: string };

export function openStay(stayId: string): void {
  router.push(`/stays/${stayId}`);
}

export function openNewStay(prefill: StayPrefill = {}): void {
  router.push({ pathname: "/stays/new", params: prefill });
}

export function openNewDiaryEntry(stayId: string, category: DiaryCategory = "note"): void {
  router.push({ pathname: "/diary-entries/new", params: { stayId, category } });
}
