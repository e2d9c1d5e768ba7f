import { createRoute } from "@/components/layout/createRoute";
import { MergeScreen } from "@/features/merging/MergeScreen";

export default createRoute(MergeScreen, {
  access: ["calendar", "manager"],
  params: ["animalId", "intoId"],
});
