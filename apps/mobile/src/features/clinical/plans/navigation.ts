import { router } from "expo-router";

export function openPlanEditor(planId: string): void {
  router.push(`/treatment-plans/${planId}/edit`);
}

export function openSessionScheduler(planId: string): void {
  router.push(`/treatment-plans/${planId}/schedule`);
}

export function openPlan(planId: string): void {
  router.push(`/treatment-plans/${planId}`);
}

export function openSession(sessionId: string): void {
  router.push(`/sessions/${sessionId}/edit`);
}
