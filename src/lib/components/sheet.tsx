import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import { getTextDirection } from "@/src/lib/text/direction";
import { RADII, SPACING } from "@/src/lib/theme";

const ANIMATION_CONFIG = { duration: 200 };

interface SheetProps extends PropsWithChildren {
  /** Called for a drag down, a tap outside and Android's back button. The parent then unmounts the sheet. */
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
    />
  );
}

/** A bottom sheet that is open while it is mounted. Its content renders outside the navigator's contexts. */
export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const direction = getTextDirection(useInterfaceLanguage());
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        modalRef.current?.dismiss();
        return true;
      },
    );
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default makes the whole sheet one screen reader element.
      accessible={false}
      topInset={insets.top + SPACING.xl}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={{ backgroundColor: colors.border }}
      onDismiss={() => {
        // An unmounted sheet also reports the end of its exit animation, when another may be open.
        if (isMountedRef.current) onClose();
      }}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { direction, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADII.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
});
