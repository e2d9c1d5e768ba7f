import { createRoute } from "@/components/layout/createRoute";
import { ReportScreen } from "@/features/clinical/reports/ReportScreen";

export default createRoute(ReportScreen, { access: ["clinical"], params: ["reportId"] });
