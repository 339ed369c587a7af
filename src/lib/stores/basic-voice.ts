import type { Services } from "@/src/lib/services/services";
import type { Utterance } from "@/src/lib/services/voice-services";
import { splitIntoParts } from "@/src/lib/text/parts";

/** The server's audio is uncompressed, so short parts keep the wait for the first sound short. */
const MAX_PART_LENGTH = 200;

/** Reads a text in the server's voice. Each part downloads while the one before it plays. */
export async function speakInBasicVoice(
  { api, audioPlayer }: Services,
  { text, language, rate }: Utterance,
  signal: AbortSignal,
): Promise<void> {
  const parts = splitIntoParts(text, MAX_PART_LENGTH).filter(
    (part) => part.trim() !== "",
  );
  let playback = Promise.resolve();
  for (const part of parts) {
    const download = api.synthesizeSpeech(
      { lang: language, text: part, rate },
      signal,
    );
    // A failed download is reported once the current part has ended.
    await Promise.allSettled([playback, download]);
    await playback;
    const audio = await download;
    if (signal.aborted) return;
    playback = audioPlayer.playWav(audio, signal);
  }
  await playback;
}
