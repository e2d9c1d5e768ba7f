import { createRoute } from "@/components/layout/createRoute";
import { PlanEditorScreen } from "@/features/clinical/plans/PlanEditorScreen";

export default createRoute(PlanEditorScreen, { access: ["clinical"], params: ["planId"] });
