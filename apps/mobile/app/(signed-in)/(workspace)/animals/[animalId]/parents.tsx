import { createRoute } from "@/components/layout/createRoute";
import { ParentsEditorScreen } from "@/features/breeding/parents/ParentsEditorScreen";

export default createRoute(ParentsEditorScreen, {
  access: ["calendar", "breeding"],
  params: ["animalId"],
});
