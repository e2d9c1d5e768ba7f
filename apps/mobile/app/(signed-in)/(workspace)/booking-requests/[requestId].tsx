import { createRoute } from "@/components/layout/createRoute";
import { BookingRequestScreen } from "@/features/online-booking/request/BookingRequestScreen";

export default createRoute(BookingRequestScreen, { access: ["calendar"], params: ["requestId"] });
