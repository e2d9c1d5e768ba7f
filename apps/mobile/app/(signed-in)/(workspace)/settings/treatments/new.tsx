import { createRoute } from "@/components/layout/createRoute";
import { TreatmentTypeEditorScreen } from "@/features/settings/treatments/TreatmentTypeEditorScreen";

export default createRoute(TreatmentTypeEditorScreen, { access: ["manager"] });
