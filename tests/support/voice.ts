import { act } from "@testing-library/react-native";

import type { FakeServices } from "@/dev/fakes/fake-services";
import { advanceTime, pressControl, typeText } from "@/tests/support/app";

/** Longer than the fake recognizer takes to say a short sentence, and shorter than the silence limit. */
export const SPEAKING_TIME_MS = 2000;

/** Presses a mic, lets the fake recognizer's sentence be spoken, and waits for the silence limit. */
export async function speakInto(microphoneLabel: string): Promise<void> {
  await pressControl(microphoneLabel);
  await advanceTime(SPEAKING_TIME_MS + 3000);
  await advanceTime();
}

export async function sendTurn(text: string): Promise<void> {
  await typeText("Type in either language", text);
  await pressControl("Send");
}

export async function leaveApp(services: FakeServices): Promise<void> {
  act(() => services.lifecycle.setValue(false));
  await advanceTime();
}
