import { createRoute } from "@/components/layout/createRoute";
import { VideoComparisonScreen } from "@/features/media/comparison/VideoComparisonScreen";

export default createRoute(VideoComparisonScreen, {
  access: ["calendar"],
  params: ["animalId", "mediaId"],
});
