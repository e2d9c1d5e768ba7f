import { createRoute } from "@/components/layout/createRoute";
import { NewTemplateScreen } from "@/features/clinical/reports/templates/NewTemplateScreen";

export default createRoute(NewTemplateScreen, { access: ["clinical"], params: ["reportId"] });
