import { formatEmail } from "@faunaday/shared/formatters/names";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { InitialsAvatar } from "./InitialsAvatar";
import { Text } from "./Text";

interface PersonSummaryProps extends PropsWithChildren {
  person: { displayName: string; email: string };
  trailing?: ReactNode;
}

/** A large avatar beside a name and an email. children appear under the email. */
export function PersonSummary({ person, trailing, children }: PersonSummaryProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3.5">
      <InitialsAvatar name={person.displayName} size="large" />
      <View className="flex-1">
        <Text variant="header">{person.displayName}</Text>
        <Text variant="secondary" selectable={false}>
          {formatEmail(person.email)}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}
