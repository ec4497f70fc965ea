import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from '../runExpo';

const EXPECTED_TEXT_BY_FILE = {
  'ios/WildlandFire/Info.plist': [
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    '<string>location</string>',
    '<string>wildlandfire</string>',
    'CFBundleDocumentTypes',
    'com.topografix.gpx',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.VIBRATE',
    '@drawable/notification_icon',
    'android:scheme="wildlandfire"',
    'application/gpx+xml',
  ],
};

/** Generates the native projects, checks their permissions, links and file types, and removes them. */
export async function checkNativeProjects(
  projectDirectory: string,
): Promise<Record<string, boolean>> {
  const generatedDirectories = ['ios', 'android']
    .map((name) => join(projectDirectory, name))
    .filter((path) => !existsSync(path));
  // Prebuild adds scripts to this file.
  const manifestPath = join(projectDirectory, 'package.json');
  const manifest = readFileSync(manifestPath);
  const results: Record<string, boolean> = {};
  try {
    await runExpo(projectDirectory, ['prebuild', '--no-install'], { env: { CI: '1' } });
    for (const [path, expectedTexts] of Object.entries(EXPECTED_TEXT_BY_FILE)) {
      const content = readFileSync(join(projectDirectory, path), 'utf8');
      for (const text of expectedTexts)
        results[`${path} contains ${text}`] = content.includes(text);
    }
    return results;
  } finally {
    writeFileSync(manifestPath, manifest);
    for (const path of generatedDirectories) rmSync(path, { recursive: true, force: true });
  }
}
