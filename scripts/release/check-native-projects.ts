// Runs `expo prebuild` on a copy of the app's configuration, and checks the generated manifest and property lists.
import assert from "node:assert/strict";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { EXPO_CLI, runCommand } from "@/scripts/tooling/commands";
import { ROOT_DIRECTORY } from "@/scripts/tooling/prerequisites";

const PREBUILD_INPUTS = [
  "package.json",
  "app.json",
  "app.config.ts",
  "plugins",
  "locales",
  "assets/images",
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "hamzaban-prebuild-"));

function readGeneratedFile(file: string): string {
  return readFileSync(path.join(projectDirectory, file), "utf8");
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? "").sort();
}

function checkAndroidProject(): void {
  const manifest = readGeneratedFile(
    "android/app/src/main/AndroidManifest.xml",
  );
  assert.deepEqual(
    findMatches(
      manifest,
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    ),
    ["INTERNET", "MODIFY_AUDIO_SETTINGS", "RECORD_AUDIO", "VIBRATE"],
  );
  assert.match(
    manifest,
    /android\.intent\.action\.SEND"[^]*?mimeType="text\/plain"/,
  );
  assert.match(manifest, /android:scheme="hamzaban"/);
  assert.match(manifest, /android\.speech\.RecognitionService/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(
    readGeneratedFile("android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=512$/m,
  );
}

function checkIosProject(): void {
  const infoPlist = readGeneratedFile("ios/Hamzaban/Info.plist");
  const usageKeys = [
    "NSMicrophoneUsageDescription",
    "NSSpeechRecognitionUsageDescription",
  ];
  // The development client's build phase removes its local network key from a release.
  assert.deepEqual(
    findMatches(infoPlist, /<key>(NS(?!LocalNetwork)\w+UsageDescription)</g),
    usageKeys,
  );
  assert.match(infoPlist, /<string>hamzaban<\/string>/);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.deepEqual(
    findMatches(
      readGeneratedFile("ios/Hamzaban/Supporting/fa.lproj/InfoPlist.strings"),
      /(NS\w+UsageDescription)/g,
    ),
    usageKeys,
  );

  const extensionPlist = readGeneratedFile(
    "ios/expo-sharing-extension/Info.plist",
  );
  assert.match(
    extensionPlist,
    /NSExtensionActivationSupportsText<\/key>\s*<true/,
  );
  assert.match(
    extensionPlist,
    /NSExtensionActivationSupportsWebURLWithMaxCount/,
  );
}

for (const input of PREBUILD_INPUTS) {
  cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
    recursive: true,
  });
}
symlinkSync(
  path.join(ROOT_DIRECTORY, "node_modules"),
  path.join(projectDirectory, "node_modules"),
);
runCommand(process.execPath, [
  EXPO_CLI,
  "prebuild",
  "--no-install",
  projectDirectory,
]);
checkAndroidProject();
checkIosProject();
rmSync(projectDirectory, { recursive: true });
console.log("The Android manifest and the iOS property lists are as expected.");
