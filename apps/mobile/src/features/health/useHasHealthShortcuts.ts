import { useActiveOrganisation } from "@/stores/workspace";

/** Whether the top of an animal's record offers to add a vaccine and a weight. */
export function useHasHealthShortcuts(): boolean {
  const { businessTypes } = useActiveOrganisation().organisation;
  return businessTypes.some((businessType) => businessType !== "physio");
}
