import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { findEntry } from "@/src/lib/stores/saved-rules";
import type { EntryDraft } from "@/src/lib/stores/saved-store";
import type { ColorToken } from "@/src/lib/theme";

interface StarButtonProps {
  isFavorite: boolean;
  onToggle: () => void;
  /** The colour of the empty star. */
  color?: ColorToken;
}

export function StarButton({
  isFavorite,
  onToggle,
  color = "textMuted",
}: StarButtonProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  return (
    <IconButton
      icon={isFavorite ? "starFilled" : "star"}
      label={t(isFavorite ? "common.unstar" : "common.star")}
      color={isFavorite ? "favorite" : color}
      onPress={() => {
        playHaptic();
        onToggle();
      }}
    />
  );
}

interface DraftStarButtonProps {
  draft: EntryDraft;
  color?: ColorToken;
}

/** Stars a translation, phrase or word whether or not it is in History. */
export function DraftStarButton({
  draft,
  color,
}: DraftStarButtonProps): ReactElement {
  const { toggleDraftFavorite } = useStoreActions("saved");
  const isFavorite = useStoreState(
    "saved",
    ({ entries }) => findEntry(entries, draft)?.isFavorite ?? false,
  );
  return (
    <StarButton
      isFavorite={isFavorite}
      color={color}
      onToggle={() => void toggleDraftFavorite(draft)}
    />
  );
}
