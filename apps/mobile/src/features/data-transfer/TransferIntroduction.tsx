import ArrowRight from "lucide-react-native/icons/arrow-right";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FolderArchive from "lucide-react-native/icons/folder-archive";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { IllustratedHeading } from "@/components/ui/IllustratedHeading";

interface TransferIntroductionProps {
  direction: "import" | "export";
  title: string;
  message: string;
}

export function TransferIntroduction({
  direction,
  title,
  message,
}: TransferIntroductionProps): ReactNode {
  const animals = (
    <View className="flex-row items-end gap-2">
      <SpeciesTile species="dog" size={84} />
      <SpeciesTile species="cat" size={56} />
    </View>
  );

  return (
    <IllustratedHeading title={title} message={message}>
      <View className="flex-row items-center gap-3">
        {direction === "import" ? (
          <IconBadge icon={FileSpreadsheet} tone="success" size={64} />
        ) : (
          animals
        )}
        <Icon icon={ArrowRight} color="textMuted" />
        {direction === "import" ? (
          animals
        ) : (
          <IconBadge icon={FolderArchive} tone="success" size={64} />
        )}
      </View>
    </IllustratedHeading>
  );
}
