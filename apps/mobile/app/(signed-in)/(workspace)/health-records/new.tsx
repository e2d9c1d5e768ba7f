import { createRoute } from "@/components/layout/createRoute";
import { HealthRecordEditorScreen } from "@/features/health/HealthRecordEditorScreen";

export default createRoute(HealthRecordEditorScreen, {
  access: ["calendar"],
  params: ["animalId", "previousDoseId", "name"],
});
