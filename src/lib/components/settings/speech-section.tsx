import Slider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  ChoiceRow,
  InfoRow,
  SettingsSection,
  SwitchRow,
} from "@/src/lib/components/settings/setting-rows";
import { SPEECH_RATE_RANGE } from "@/src/lib/data/settings";
import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { useSetting, useStoreActions } from "@/src/lib/hooks/use-stores";
import { MIN_TARGET_SIZE, SPACING } from "@/src/lib/theme";

const DIRECTIONS = ["en-fa", "fa-en"] as const;

function SpeechRateRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isMirrored = useInterfaceLanguage() === "fa";
  const { updateSettings } = useStoreActions("settings");
  const storedRate = useSetting("speechRate");
  const [draggedRate, setDraggedRate] = useState<number | null>(null);

  async function storeRate(rate: number): Promise<void> {
    // The native slider reports 32-bit floats, such as 1.2000000477.
    await updateSettings({ speechRate: Math.round(rate * 10) / 10 });
    setDraggedRate(null);
  }

  return (
    <View>
      <InfoRow
        icon="speechRate"
        label={t("settings.speechRate")}
        value={t("settings.rateValue", { rate: draggedRate ?? storedRate })}
      />
      <View style={[styles.sliderFrame, { direction: "ltr" }]}>
        <Slider
          accessibilityLabel={t("settings.speechRate")}
          minimumValue={SPEECH_RATE_RANGE.min}
          maximumValue={SPEECH_RATE_RANGE.max}
          step={0.1}
          value={storedRate}
          inverted={isMirrored}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onValueChange={setDraggedRate}
          onSlidingComplete={(rate) => void storeRate(rate)}
        />
      </View>
    </View>
  );
}

export function SpeechSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useStoreActions("settings");
  return (
    <SettingsSection title={t("settings.sections.speech")}>
      <ChoiceRow
        icon="swap"
        label={t("settings.defaultDirection")}
        choices={DIRECTIONS.map((value) => ({
          value,
          label: t(`settings.directions.${value}`),
        }))}
        value={useSetting("defaultDirection")}
        onChoose={(defaultDirection) =>
          void updateSettings({ defaultDirection })
        }
      />
      <SwitchRow
        icon="autoSpeak"
        label={t("settings.autoSpeak")}
        description={t("settings.autoSpeakDescription")}
        isOn={useSetting("autoSpeak")}
        onChange={(autoSpeak) => void updateSettings({ autoSpeak })}
      />
      <SpeechRateRow />
      <SwitchRow
        icon="speak"
        label={t("settings.basicVoice")}
        description={t("settings.basicVoiceDescription")}
        isOn={useSetting("basicVoice")}
        onChange={(basicVoice) => void updateSettings({ basicVoice })}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  sliderFrame: { marginTop: -SPACING.md, paddingHorizontal: SPACING.lg },
  slider: { height: MIN_TARGET_SIZE },
});
