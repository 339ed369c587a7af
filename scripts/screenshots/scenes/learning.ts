import type { Scene } from "@/scripts/screenshots/scene";

export const LEARNING_SCENES: Scene[] = [];
