import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { leaveScreen } from "@/src/lib/components/screen-header";
import { useStoreActions } from "@/src/lib/hooks/use-stores";

/** Leaves the Detail screen and deletes its entry. The screen behind shows the Undo toast. */
export function DeleteEntryButton({
  entryId,
}: {
  entryId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { deleteEntry } = useStoreActions("saved");
  return (
    <IconButton
      icon="delete"
      color="textMuted"
      label={t("common.delete")}
      onPress={() => {
        leaveScreen();
        void deleteEntry(entryId);
      }}
    />
  );
}
