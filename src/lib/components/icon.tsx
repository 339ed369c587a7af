import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  useColors,
  useInterfaceLanguage,
} from "@/src/lib/hooks/use-appearance";
import type { ColorToken } from "@/src/lib/theme";

const GLYPHS = {
  // Tabs and entry kinds
  translate: "translate",
  conversation: "forum-outline",
  dictionary: "book-open-page-variant-outline",
  star: "star-outline",
  starFilled: "star",
  settings: "cog-outline",
  // Navigation
  back: "arrow-left",
  forward: "arrow-right",
  disclosure: "chevron-right",
  close: "close",
  check: "check",
  search: "magnify",
  // Actions
  swap: "swap-horizontal",
  paste: "content-paste",
  copy: "content-copy",
  share: "share-variant-outline",
  reply: "reply-outline",
  send: "send",
  retry: "refresh",
  delete: "trash-can-outline",
  clearHistory: "delete-sweep-outline",
  fullScreen: "fullscreen",
  import: "tray-arrow-down",
  export: "tray-arrow-up",
  review: "cards-outline",
  // Voice
  speak: "volume-high",
  play: "play",
  stop: "stop",
  microphone: "microphone",
  microphoneOff: "microphone-off",
  keyboard: "keyboard-outline",
  faceToFace: "flip-vertical",
  // Content and status
  file: "file-document-outline",
  link: "link-variant",
  message: "message-text-outline",
  offline: "cloud-off-outline",
  info: "information-outline",
  warning: "alert-outline",
  note: "lightbulb-outline",
  history: "history",
  // Settings
  autoSpeak: "account-voice",
  speechRate: "speedometer",
  language: "web",
  theme: "theme-light-dark",
  romanization: "alphabetical-variant",
  wordPack: "cloud-check-outline",
  crashReport: "bug-outline",
  privacy: "shield-lock-outline",
  licenses: "scale-balance",
  // Phrasebook topics
  greetings: "hand-wave-outline",
  basics: "comment-question-outline",
  transport: "taxi",
  directions: "map-marker-outline",
  restaurant: "silverware-fork-knife",
  allergy: "peanut-off-outline",
  money: "cash-multiple",
  shopping: "shopping-outline",
  hotel: "bed-outline",
  emergency: "hospital-box-outline",
  health: "pill",
  signs: "sign-direction",
  phone: "cellphone",
  chat: "chat-outline",
  idioms: "format-quote-open-outline",
  taarof: "hand-heart-outline",
} as const satisfies Record<string, MaterialDesignIconsIconName>;

export type IconName = keyof typeof GLYPHS;

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICONS = new Set<IconName>([
  "back",
  "forward",
  "disclosure",
  "reply",
  "send",
]);

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

export function Icon({
  name,
  color = "textMuted",
  size = 24,
}: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored =
    useInterfaceLanguage() === "fa" && DIRECTIONAL_ICONS.has(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={GLYPHS[name]}
      color={colors[color]}
      size={size}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
