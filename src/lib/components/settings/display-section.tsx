import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  ChoiceRow,
  SettingsSection,
  SwitchRow,
} from "@/src/lib/components/settings/setting-rows";
import { useIsRomanizationShown } from "@/src/lib/hooks/use-romanization-setting";
import { useSetting, useStoreActions } from "@/src/lib/hooks/use-stores";

const THEMES = ["system", "light", "dark"] as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useStoreActions("settings");
  return (
    <SettingsSection title={t("settings.sections.display")}>
      <ChoiceRow
        icon="language"
        label={t("settings.interfaceLanguage")}
        choices={[
          { value: "system", label: t("settings.themes.system") },
          { value: "en", label: t("endonyms.en") },
          { value: "fa", label: t("endonyms.fa") },
        ]}
        value={useSetting("interfaceLanguage")}
        onChoose={(interfaceLanguage) =>
          void updateSettings({ interfaceLanguage })
        }
      />
      <ChoiceRow
        icon="theme"
        label={t("settings.theme")}
        choices={THEMES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={useSetting("theme")}
        onChoose={(theme) => void updateSettings({ theme })}
      />
      <SwitchRow
        icon="romanization"
        label={t("settings.romanization")}
        description={t("settings.romanizationDescription")}
        isOn={useIsRomanizationShown()}
        onChange={(romanization) => void updateSettings({ romanization })}
      />
    </SettingsSection>
  );
}
