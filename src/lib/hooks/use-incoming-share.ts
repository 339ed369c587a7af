import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import { decodeLinkText, type ImportParams } from "@/src/lib/text/import-link";

/** Prefills Import from the share or the link that its route parameters name. */
export function useIncomingShare(): void {
  const { share, link } = useLocalSearchParams<ImportParams>();
  const navigation = useNavigation<{
    setParams: (params: ImportParams) => void;
  }>();
  const { incomingShares } = useServices();
  const { receiveSharedText } = useStoreActions("importer");

  useEffect(() => {
    if (!share && !link) return;
    receiveSharedText(
      link ? decodeLinkText(String(link)) : incomingShares.takeSharedText(),
    );
    // Without its parameters, the route cannot deliver this text again, and the next share changes it.
    navigation.setParams({ share: undefined, link: undefined });
  }, [share, link, navigation, incomingShares, receiveSharedText]);
}
