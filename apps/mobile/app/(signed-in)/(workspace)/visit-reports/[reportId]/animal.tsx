import { createRoute } from "@/components/layout/createRoute";
import { ReassignReportScreen } from "@/features/clinical/reports/ReassignReportScreen";

export default createRoute(ReassignReportScreen, { access: ["clinical"], params: ["reportId"] });
