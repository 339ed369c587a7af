import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopicCard } from "@/src/lib/components/settings/topic-card";

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      <ScreenScrollView>
        {t("privacy.topics", { returnObjects: true }).map((topic) => (
          <TopicCard key={topic.title} {...topic} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
