import { createRoute } from "@/components/layout/createRoute";
import { HealthRecordListScreen } from "@/features/health/HealthRecordListScreen";

export default createRoute(HealthRecordListScreen, { access: ["calendar"], params: ["animalId"] });
