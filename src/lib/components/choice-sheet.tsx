import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import type { Choice } from "@/src/lib/components/segmented-control";
import { Sheet } from "@/src/lib/components/sheet";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { SPACING } from "@/src/lib/theme";

interface ChoiceSheetProps<Value> {
  title: string;
  description?: string;
  choices: readonly Choice<Value>[];
  /** The current choice. Without one, the sheet is a menu of actions. */
  value?: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | number>({
  title,
  description,
  choices,
  value,
  onChoose,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const isMenu = value === undefined;
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" size="subtitle" weight="bold">
        {title}
      </AppText>
      {description && <AppText color="textMuted">{description}</AppText>}
      <View role={isMenu ? undefined : "radiogroup"} style={styles.list}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <TouchTarget
              key={choice.value}
              role={isMenu ? "button" : "radio"}
              label={choice.label}
              aria-checked={isMenu ? undefined : isSelected}
              style={styles.row}
              onPress={() => {
                onClose();
                onChoose(choice.value);
              }}
            >
              <AppText
                weight={isSelected ? "medium" : "regular"}
                color={isSelected ? "primary" : "text"}
                style={styles.label}
              >
                {choice.label}
              </AppText>
              {isSelected && <Icon name="check" color="primary" />}
            </TouchTarget>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.xl },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  label: { flex: 1 },
});
