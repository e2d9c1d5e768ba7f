import { pick } from "es-toolkit";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import type { AccessRequirement } from "@/stores/access";

import { RequireAccess } from "./RequireAccess";

interface RouteOptions<Name extends string> {
  access: readonly AccessRequirement[];
  /** The URL parameters that the screen receives as props. Any other is ignored. */
  params?: readonly Name[];
}

/** A route that parses its parameters, or renders more than a screen, uses RequireAccess itself. */
export function createRoute<Name extends string = never>(
  RouteScreen: ComponentType<Record<NoInfer<Name>, string>>,
  { access, params = [] }: RouteOptions<Name>,
): ComponentType {
  return function Route(): ReactNode {
    const urlParameters = useLocalSearchParams<Record<string, string>>();
    return (
      <RequireAccess requirements={access}>
        <RouteScreen {...pick(urlParameters, params)} />
      </RequireAccess>
    );
  };
}
