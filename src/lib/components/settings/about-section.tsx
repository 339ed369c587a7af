import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import appConfig from "@/app.json";
import {
  ActionRow,
  InfoRow,
  SettingsSection,
} from "@/src/lib/components/settings/setting-rows";

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const version = appConfig.expo.version
    .split(".")
    .map((part) => t("common.number", { value: Number(part) }))
    .join(".");
  return (
    <SettingsSection title={t("settings.sections.about")}>
      <ActionRow
        hasDisclosure
        icon="licenses"
        label={t("licenses.title")}
        onPress={() => router.push("/licenses")}
      />
      <InfoRow icon="info" label={t("settings.version")} value={version} />
    </SettingsSection>
  );
}
