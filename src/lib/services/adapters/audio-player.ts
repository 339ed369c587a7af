import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { createVideoPlayer } from "expo-video";

import { getTemporaryDirectory } from "@/src/lib/services/adapters/files";
import type { AudioPlayer } from "@/src/lib/services/voice-services";

export const LOAD_TIMEOUT_MS = 6000;

async function playUrl(
  url: string,
  rate: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  const player = createVideoPlayer(url);
  let loadTimer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      loadTimer = setTimeout(
        () => reject(new Error(`no audio within ${LOAD_TIMEOUT_MS} ms`)),
        LOAD_TIMEOUT_MS,
      );
      signal.addEventListener("abort", () => resolve());
      player.addListener("statusChange", ({ status, error }) => {
        if (status === "error") reject(new Error(error?.message));
      });
      player.addListener("playingChange", ({ isPlaying }) => {
        if (isPlaying) clearTimeout(loadTimer);
      });
      player.addListener("playToEnd", resolve);
      player.preservesPitch = true;
      player.playbackRate = rate;
      player.play();
    });
  } finally {
    clearTimeout(loadTimer);
    player.pause();
    player.release();
  }
}

export const audioPlayer: AudioPlayer = {
  playUrl,
  async playWav(bytes, signal) {
    const file = new File(getTemporaryDirectory(), `${randomUUID()}.wav`);
    try {
      file.write(bytes);
      await playUrl(file.uri, 1, signal);
    } finally {
      if (file.exists) file.delete();
    }
  },
};
