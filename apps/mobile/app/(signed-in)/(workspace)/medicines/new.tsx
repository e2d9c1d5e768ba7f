import { createRoute } from "@/components/layout/createRoute";
import { MedicineEditorScreen } from "@/features/health/MedicineEditorScreen";

export default createRoute(MedicineEditorScreen, { access: ["clinical"], params: ["name"] });
