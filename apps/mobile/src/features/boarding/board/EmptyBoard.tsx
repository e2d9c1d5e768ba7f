import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { SCREEN_CONTENT_STYLE } from "@/components/layout/Screen";

import { NoBoxesState } from "../NoBoxes";

export function EmptyBoard(): ReactNode {
  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <NoBoxesState />
    </ScrollView>
  );
}
