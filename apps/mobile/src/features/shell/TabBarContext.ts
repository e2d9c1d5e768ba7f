import { createContext, type Ref } from "react";

export interface TabBarHandle {
  emitTabPress(routeName: string): void;
}

/** Gives the side rail, which is rendered outside the tab navigator, a ref to its tab bar. */
export const TabBarContext = createContext<Ref<TabBarHandle>>(null);
