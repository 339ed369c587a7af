import { useMemo } from "react";

import type { ConversationTurn } from "@/src/lib/data/records";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import {
  findOpenConversation,
  getEntryTurns,
} from "@/src/lib/stores/conversation-rules";

/** The turns of a conversation, oldest first. */
export function useTurns(entryId: string | undefined): ConversationTurn[] {
  const turns = useStoreState("saved", (state) => state.turns);
  return useMemo(() => getEntryTurns(turns, entryId), [turns, entryId]);
}

export function useOpenTurns(): ConversationTurn[] {
  return useTurns(
    useStoreState("saved", ({ entries }) => findOpenConversation(entries)?.id),
  );
}
