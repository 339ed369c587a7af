import { AudioModule, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { recorder } from "@/src/lib/services/adapters/audio-recorder";
import type { Recording } from "@/src/lib/services/voice-services";

const mockRecorder = {
  uri: "",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  ...jest.requireActual<object>("expo-audio/src/RecordingConstants"),
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  setAudioModeAsync: jest.fn(),
}));

let stopController: AbortController;
let cancelController: AbortController;
let recordingCount = 0;
const onLevel = jest.fn();

function startRecording(): Promise<Recording> {
  return recorder.recordAudio({
    stopSignal: stopController.signal,
    cancelSignal: cancelController.signal,
    onStart: jest.fn(),
    onLevel,
  });
}

async function recordFor(milliseconds: number): Promise<Recording> {
  const recording = startRecording();
  await jest.advanceTimersByTimeAsync(milliseconds);
  stopController.abort();
  return recording;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stopController = new AbortController();
  cancelController = new AbortController();
  // Both platforms create the file when they prepare.
  mockRecorder.prepareToRecordAsync.mockImplementation(() => {
    recordingCount += 1;
    const file = new File(Paths.cache, `recording-${recordingCount}.m4a`);
    file.write("audio");
    mockRecorder.uri = file.uri;
  });
});

test("gives the native recorder its platform's AAC options at the top level", async () => {
  await recordFor(0);

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: ".m4a",
      isMeteringEnabled: true,
      outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4",
    }),
  );
});

test("allows recording in the audio session on iOS only", async () => {
  await recordFor(0);

  expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject(
    Platform.OS === "ios" ? [[{ allowsRecording: true }]] : [],
  );
});

test("converts decibels to levels from 0 to 1", async () => {
  for (const metering of [undefined, -160, -30, 0]) {
    mockRecorder.getStatus.mockReturnValueOnce({ metering });
  }

  await recordFor(400);

  expect(onLevel.mock.calls).toEqual([[0], [0], [0.5], [1]]);
});

test("releases the recorder, and keeps the recording in the temporary directory until it is deleted", async () => {
  const { uri, deleteFile } = await recordFor(0);
  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  expect(uri).toMatch(/\/temporary\/recording-\d+\.m4a$/);
  expect(new File(uri).exists).toBe(true);

  deleteFile();

  expect(new File(uri).exists).toBe(false);
});

test("does not open the microphone when cancelled while preparing", async () => {
  const recording = startRecording();

  cancelController.abort();
  await recording;

  expect(mockRecorder.record).not.toHaveBeenCalled();
});

test("releases the recorder and deletes its file when recording fails", async () => {
  mockRecorder.record.mockImplementationOnce(() => {
    throw new Error("start failed");
  });

  await expect(startRecording()).rejects.toThrow("start failed");

  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  expect(new File(mockRecorder.uri).exists).toBe(false);
});
