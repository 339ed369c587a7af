import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Icon } from "@/src/lib/components/icon";
import {
  PreviewCard,
  PreviewSkeleton,
} from "@/src/lib/components/import/preview-card";
import { ProblemCard } from "@/src/lib/components/import/problem-card";
import { SourceName } from "@/src/lib/components/import/source-name";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import { MAX_FILE_KILOBYTES } from "@/src/lib/stores/text-file";
import { RADII, SPACING } from "@/src/lib/theme";

const LIMIT_VALUES = { kilobytes: MAX_FILE_KILOBYTES };

function FileNameBar({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { pickFile } = useStoreActions("importer");
  return (
    <Card style={styles.bar}>
      <Icon name="file" />
      <SourceName
        name={name}
        size="body"
        color="text"
        ellipsizeMode="middle"
        style={styles.name}
      />
      <Button
        variant="text"
        label={t("import.file.change")}
        onPress={() => void pickFile()}
      />
    </Card>
  );
}

export function FileOption(): ReactElement {
  const { t } = useTranslation();
  const file = useStoreState("importer", (state) => state.file);
  switch (file.status) {
    case "none":
      return (
        <EmptyState
          message={t("import.file.empty")}
          detail={t("import.file.emptyDetail", LIMIT_VALUES)}
        />
      );
    case "loading":
      return <PreviewSkeleton />;
    case "failed":
      return (
        <>
          <FileNameBar name={file.name} />
          <ProblemCard
            title={t(
              `import.file.problems.${file.problem}.title`,
              LIMIT_VALUES,
            )}
            detail={t(`import.file.problems.${file.problem}.detail`)}
          />
        </>
      );
    case "ready":
      return (
        <>
          <FileNameBar name={file.name} />
          <PreviewCard text={file.text} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  name: { flex: 1 },
});
