import type { ReactNode } from "react";

import { HomeScreen } from "@/features/home/HomeScreen";

export default function HomeRoute(): ReactNode {
  return <HomeScreen />;
}
