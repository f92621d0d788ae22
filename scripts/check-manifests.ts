// Generates the native projects, in a copy of the app, and checks what a phone would find in them.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { EXPO_ENV } from './support/expo';

const COPY = 'app/.expo/prebuild';
const NOT_COPIED = ['.expo', 'node_modules', 'src', 'testing', 'ios', 'android'];

rmSync(COPY, { recursive: true, force: true });
for (const name of readdirSync('app').filter((entry) => !NOT_COPIED.includes(entry))) {
  cpSync(`app/${name}`, `${COPY}/${name}`, { recursive: true });
}
try {
  execSync('npx expo prebuild --no-install', { cwd: COPY, env: { ...process.env, ...EXPO_ENV } });
  const mustHave = (file: string, ...parts: string[]): void => {
    const generated = readFileSync(`${COPY}/${file}`, 'utf8');
    for (const part of parts) assert.ok(generated.includes(part), `${file} lacks ${part}`);
  };
  // iOS 27 stops an app at launch unless it has adopted scenes, and any app that opens the camera
  // or microphone without saying why.
  mustHave(
    'ios/Bogosa/Info.plist',
    'UIApplicationSceneManifest',
    'EXExpoAppSceneDelegate',
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
  );
  mustHave('ios/Bogosa/PrivacyInfo.xcprivacy', 'NSPrivacyCollectedDataTypePhoneNumber', 'CA92.1');
  mustHave('ios/Bogosa/AppDelegate.swift', 'ExpoReactNativeFactoryProvider');
  mustHave('android/app/src/main/AndroidManifest.xml', 'RECORD_AUDIO', 'android:scheme="bogosa"');
} finally {
  rmSync(COPY, { recursive: true, force: true });
}
