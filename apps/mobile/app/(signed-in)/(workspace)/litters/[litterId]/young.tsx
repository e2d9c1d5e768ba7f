import { createRoute } from "@/components/layout/createRoute";
import { YoungEditorScreen } from "@/features/breeding/young/YoungEditorScreen";

export default createRoute(YoungEditorScreen, {
  access: ["calendar", "breeding"],
  params: ["litterId"],
});
