import { router, useLocalSearchParams, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions } from "@/src/lib/hooks/use-stores";
import { decodeLinkText, type ImportParams } from "@/src/lib/text/import-link";

/** Prefills Import, once, from the share or the link that its route parameters name. */
export function useIncomingShare(): void {
  const { delivery, link } = useLocalSearchParams<ImportParams>();
  const { incomingShares } = useServices();
  const { receiveSharedText } = useStoreActions("importer");
  const lastDelivery = useRef<string>(undefined);

  useEffect(() => {
    if (!delivery || delivery === lastDelivery.current) return;
    lastDelivery.current = delivery;
    receiveSharedText(
      link ? decodeLinkText(link) : incomingShares.takeSharedText(),
    );
  }, [delivery, link, incomingShares, receiveSharedText]);
}

/**
 * Opens a share whose URL the router missed: on Android it waits only 150 ms
 * for the launch URL, which a slow cold start can exceed.
 */
export function useMissedShare(): void {
  const launchPathname = useRef(usePathname());
  const { incomingShares } = useServices();
  const { receiveSharedText } = useStoreActions("importer");

  useEffect(() => {
    if (launchPathname.current !== "/") return;
    const text = incomingShares.takeSharedText();
    if (text === null) return;
    receiveSharedText(text);
    router.push("/import");
  }, [incomingShares, receiveSharedText]);
}
