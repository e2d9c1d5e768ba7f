import { createRoute } from "@/components/layout/createRoute";
import { LitterEditorScreen } from "@/features/breeding/litters/LitterEditorScreen";

export default createRoute(LitterEditorScreen, {
  access: ["calendar", "breeding"],
  params: ["parentId"],
});
