import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import {
  ClientEditorScreen,
  type ClientEditorScreenProps,
} from "@/features/clients/ClientEditorScreen";

export default function NewClientRoute(): ReactNode {
  const { query, next } = useLocalSearchParams<Pick<ClientEditorScreenProps, "query" | "next">>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <ClientEditorScreen query={query} next={next} />
    </RequireAccess>
  );
}
