import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Card, Divider } from "@/src/lib/components/card";
import { ChoiceSheet } from "@/src/lib/components/choice-sheet";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { SectionHeading } from "@/src/lib/components/section-heading";
import type { Choice } from "@/src/lib/components/segmented-control";
import { SwitchIndicator } from "@/src/lib/components/settings/switch-indicator";
import { TouchTarget } from "@/src/lib/components/touch-target";
import { useColors } from "@/src/lib/hooks/use-appearance";
import { SPACING } from "@/src/lib/theme";

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <SectionHeading title={title} />
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

function RowContent({
  icon,
  label,
  description,
  value,
  isDestructive = false,
}: RowProps): ReactElement {
  return (
    <>
      <Icon name={icon} color={isDestructive ? "error" : "textMuted"} />
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText color={isDestructive ? "error" : "text"} style={styles.text}>
            {label}
          </AppText>
          {value && (
            <AppText color="textMuted" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description && (
          <AppText size="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

export function InfoRow(rowProps: RowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowContent {...rowProps} />
    </View>
  );
}

interface ActionRowProps extends RowProps {
  onPress: () => void;
  hasDisclosure?: boolean;
  isBusy?: boolean;
}

export function ActionRow({
  onPress,
  hasDisclosure = false,
  isBusy = false,
  ...rowProps
}: ActionRowProps): ReactElement {
  const colors = useColors();
  return (
    <TouchTarget
      label={rowProps.label}
      aria-valuetext={rowProps.value}
      aria-busy={isBusy}
      accessibilityHint={rowProps.description}
      style={styles.row}
      onPress={onPress}
    >
      <RowContent {...rowProps} />
      {isBusy && <ActivityIndicator color={colors.primary} />}
      {hasDisclosure && <Icon name="disclosure" size={20} />}
    </TouchTarget>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <TouchTarget
      role="switch"
      label={rowProps.label}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...rowProps} />
      <SwitchIndicator isOn={isOn} isDisabled={isDisabled} />
    </TouchTarget>
  );
}

interface ChoiceRowProps<Value> extends Pick<RowProps, "icon" | "label"> {
  choices: readonly Choice<Value>[];
  value: Value;
  sheetDescription?: string;
  onChoose: (value: Value) => void;
}

export function ChoiceRow<Value extends string | number>({
  icon,
  label,
  sheetDescription,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { choices, value } = choiceProps;
  return (
    <>
      <ActionRow
        hasDisclosure
        icon={icon}
        label={label}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          {...choiceProps}
          title={label}
          description={sheetDescription}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
