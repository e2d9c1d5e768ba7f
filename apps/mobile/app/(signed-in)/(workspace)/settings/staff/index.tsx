import { createRoute } from "@/components/layout/createRoute";
import { StaffScreen } from "@/features/staff/StaffScreen";

export default createRoute(StaffScreen, { access: ["owner"] });
