import { createRoute } from "@/components/layout/createRoute";
import { BookingRequestsScreen } from "@/features/online-booking/BookingRequestsScreen";

export default createRoute(BookingRequestsScreen, { access: ["calendar"] });
