import { createContext, use, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { goBack } from "./navigation";
import { DETAIL_PANE_WIDTH, useBreakpoints } from "./useBreakpoints";

const ClosePaneContext = createContext<(() => void) | undefined>(undefined);

export function useIsInDetailPane(): boolean {
  return use(ClosePaneContext) !== undefined;
}

/** Returns the function that closes the calling screen, in the stack or in a detail pane. */
export function useCloseScreen(): () => void {
  return use(ClosePaneContext) ?? goBack;
}

interface SplitViewProps extends PropsWithChildren {
  /** Shown beside children on a wide window, and ignored on a narrow one. */
  detail: ReactNode;
  onCloseDetail: () => void;
}

export function SplitView({ detail, onCloseDetail, children }: SplitViewProps): ReactNode {
  const { hasDetailPane } = useBreakpoints();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {hasDetailPane && detail ? (
        <View className="border-l border-border" style={{ width: DETAIL_PANE_WIDTH }}>
          <ClosePaneContext value={onCloseDetail}>{detail}</ClosePaneContext>
        </View>
      ) : null}
    </View>
  );
}
