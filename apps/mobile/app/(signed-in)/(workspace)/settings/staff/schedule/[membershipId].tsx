import { createRoute } from "@/components/layout/createRoute";
import { MemberScheduleScreen } from "@/features/staff/schedule/MemberScheduleScreen";

export default createRoute(MemberScheduleScreen, { access: ["manager"], params: ["membershipId"] });
