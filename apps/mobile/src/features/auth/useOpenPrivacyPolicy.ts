import { reportOutcome } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";

export function useOpenPrivacyPolicy(): () => void {
  const { services } = useRuntime();
  return () => void reportOutcome(services.openPage(Promise.resolve(`${services.apiUrl}/privacy`)));
}
