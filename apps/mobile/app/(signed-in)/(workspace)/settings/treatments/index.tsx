import { createRoute } from "@/components/layout/createRoute";
import { TreatmentTypesScreen } from "@/features/settings/treatments/TreatmentTypesScreen";

export default createRoute(TreatmentTypesScreen, { access: ["manager"] });
