import { createRoute } from "@/components/layout/createRoute";
import { MergeClientScreen } from "@/features/merging/MergeClientScreen";

export default createRoute(MergeClientScreen, {
  access: ["calendar", "manager"],
  params: ["clientId", "intoId"],
});
