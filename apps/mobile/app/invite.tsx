import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function UnavailableRoute(): ReactNode {
  return <NotFoundScreen />;
}
