import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/src/lib/components/notice";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { AboutSection } from "@/src/lib/components/settings/about-section";
import {
  PrivacySection,
  SavedDataSection,
} from "@/src/lib/components/settings/data-sections";
import { DisplaySection } from "@/src/lib/components/settings/display-section";
import { SpeechSection } from "@/src/lib/components/settings/speech-section";
import { useStoreState } from "@/src/lib/hooks/use-stores";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const count = useStoreState("settings", (state) => state.unreadableCount);
  return (
    <Screen isTab title={t("tabs.settings")}>
      <ScreenScrollView>
        {count > 0 && (
          <Notice
            icon="warning"
            message={t("settings.unreadable", { count })}
          />
        )}
        <SpeechSection />
        <DisplaySection />
        <SavedDataSection />
        <PrivacySection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
