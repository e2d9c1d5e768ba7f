import { createRoute } from "@/components/layout/createRoute";
import { MemberEditorScreen } from "@/features/staff/MemberEditorScreen";

export default createRoute(MemberEditorScreen, { access: ["owner"], params: ["membershipId"] });
