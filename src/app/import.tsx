import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ContinueReading } from "@/src/lib/components/import/continue-reading";
import { FileOption } from "@/src/lib/components/import/file-option";
import { ImportActions } from "@/src/lib/components/import/import-actions";
import { MessageOption } from "@/src/lib/components/import/message-option";
import { WebOption } from "@/src/lib/components/import/web-option";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { useIncomingShare } from "@/src/lib/hooks/use-incoming-share";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";

const OPTIONS = ["file", "web", "message"] as const;

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const option = useStoreState("importer", (state) => state.option);
  const { selectOption } = useStoreActions("importer");
  useIncomingShare();

  return (
    <Screen title={t("import.title")} footer={<ImportActions />}>
      <ScreenScrollView>
        <SegmentedControl
          choices={OPTIONS.map((value) => ({
            value,
            label: t(`import.${value}.option`),
          }))}
          value={option}
          onChange={selectOption}
        />
        <ContinueReading />
        {option === "file" && <FileOption />}
        {option === "web" && <WebOption />}
        {option === "message" && <MessageOption />}
      </ScreenScrollView>
    </Screen>
  );
}
