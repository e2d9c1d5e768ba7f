import type { StayFields } from "@faunaday/shared/domains/boarding/rules/stays";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { DiaryCategory, StayKind } from "@faunaday/shared/types/api";
import { router, type Href } from "expo-router";

export type StayPrefill = { animalId?: string; boxId?: string; date?: string; kind?: StayKind };

export function openStay(stayId: string): void {
  router.push(`/stays/${stayId}`);
}

export function openNewStay(prefill: StayPrefill = {}): void {
  router.push({ pathname: "/stays/new", params: prefill });
}

export function openStayEditor(stayId: string): void {
  router.push(`/stays/${stayId}/edit`);
}

export function openCareEditor(stayId: string): void {
  router.push(`/stays/${stayId}/care`);
}

/** The editor of a new appointment on the stay's departure date. */
export function getGroomEditorRoute({ animalId, plannedOut }: StayFields, timezone: string): Href {
  const date = toLocalDate(Math.max(Date.parse(plannedOut), Date.now()), timezone);
  return { pathname: "/calendar/appointments/new", params: { animalId, date } };
}

export function openNewDiaryEntry(stayId: string, category: DiaryCategory = "note"): void {
  router.push({ pathname: "/diary-entries/new", params: { stayId, category } });
}
