import { File } from "expo-file-system";

import {
  audioPlayer,
  LOAD_TIMEOUT_MS,
} from "@/src/lib/services/adapters/audio-player";
import { NativeEvents } from "@/tests/support/native-events";

const AUDIO_URL = "https://audio.test/book.mp3";

class NativePlayer extends NativeEvents {
  source = "";
  playbackRate = 1;
  play = jest.fn();
  pause = jest.fn();
  release = jest.fn();
}

let mockPlayer: NativePlayer;
let controller: AbortController;

jest.mock("expo-crypto", () => ({ randomUUID: () => "id" }));
jest.mock("expo-video", () => ({
  createVideoPlayer: (source: string) => Object.assign(mockPlayer, { source }),
}));

function emitPlaybackStart(): void {
  mockPlayer.emit("statusChange", { status: "loading" });
  mockPlayer.emit("statusChange", { status: "readyToPlay" });
  mockPlayer.emit("playingChange", { isPlaying: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayer = new NativePlayer();
  controller = new AbortController();
});

test("plays at the given rate to the end, however long, and releases the player", async () => {
  const playback = audioPlayer.playUrl(AUDIO_URL, 0.8, controller.signal);
  emitPlaybackStart();
  jest.advanceTimersByTime(10 * LOAD_TIMEOUT_MS);

  mockPlayer.emit("playToEnd");
  await playback;

  expect(mockPlayer).toMatchObject({ source: AUDIO_URL, playbackRate: 0.8 });
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test("rejects when the source cannot be played", async () => {
  const playback = audioPlayer.playUrl(AUDIO_URL, 1, controller.signal);

  mockPlayer.emit("statusChange", {
    status: "error",
    error: { message: "404" },
  });

  await expect(playback).rejects.toThrow("404");
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test("rejects when the source does not load in time", async () => {
  const playback = audioPlayer.playUrl(AUDIO_URL, 1, controller.signal);

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  await expect(playback).rejects.toThrow("no audio within");
});

test("pauses when stopped", async () => {
  const playback = audioPlayer.playUrl(AUDIO_URL, 1, controller.signal);
  emitPlaybackStart();

  controller.abort();
  await playback;

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test("plays WAV bytes from a temporary file, and then deletes it", async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const playback = audioPlayer.playWav(bytes, controller.signal);
  const file = new File(mockPlayer.source);
  expect(file.uri).toMatch(/\/temporary\/id\.wav$/);
  expect(await file.bytes()).toEqual(bytes);

  mockPlayer.emit("playToEnd");
  await playback;

  expect(file.exists).toBe(false);
});
