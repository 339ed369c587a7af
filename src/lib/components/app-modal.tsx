import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** A modal that reaches under the system bars, and fades in unless motion is reduced. */
export function AppModal(props: ModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      {...props}
    />
  );
}
