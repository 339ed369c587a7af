import type { Scene } from "@/scripts/screenshots/scene";

export const VOICE_SCENES: Scene[] = [];
