import { router } from "expo-router";

export function openPlanEditor(planId: string): void {
  router.push(`/treatment-plans/${planId}/edit`);
}

export function openSessionScheduler(planId: string): void {
  router.push(`/treatment-plans/${planId}/schedule`);
}
