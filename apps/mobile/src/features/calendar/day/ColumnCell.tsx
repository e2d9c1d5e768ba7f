import { noop } from "es-toolkit";
import { createContext, use, useState, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";

const SetIsRaisedContext = createContext<(isRaised: boolean) => void>(noop);

/** FlashList's container of one column. A raised cell draws its dragged block over the others. */
export function ColumnCell({ style, ...props }: ComponentProps<typeof View>): ReactNode {
  const [isRaised, setIsRaised] = useState(false);
  return (
    <SetIsRaisedContext value={setIsRaised}>
      <View {...props} style={[style, { zIndex: isRaised ? 10 : 0 }]} />
    </SetIsRaisedContext>
  );
}

export function useSetIsRaised(): (isRaised: boolean) => void {
  return use(SetIsRaisedContext);
}
