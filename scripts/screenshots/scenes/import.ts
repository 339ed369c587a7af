import type { Scene } from "@/scripts/screenshots/scene";

export const IMPORT_SCENES: Scene[] = [];
