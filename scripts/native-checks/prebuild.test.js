// Generates both native projects in a temporary directory and inspects them. Needs no native SDK.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { before, test } = require("node:test");

const { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } = require("./expoCli");

const SOUND_FILE = "booking_alert.wav";
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const IOS_INFO_PLIST = "ios/Sahra/Info.plist";

const projectDirectory = createTemporaryDirectory();
const sound = fs.readFileSync(path.join(REPOSITORY_ROOT, "assets/sounds", SOUND_FILE));

function readProjectFile(relativePath, encoding = "utf8") {
  return fs.readFileSync(path.join(projectDirectory, relativePath), encoding);
}

function listAndroidPermissions({ isRemoved }) {
  const elements = readProjectFile(ANDROID_MANIFEST).match(/<uses-permission [^>]*>/g);
  return elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => element.match(/android\.permission\.(\w+)/)[1])
    .sort();
}

before(() => {
  for (const name of ["package.json", "app.config.js", "assets"]) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runExpo(["prebuild", "--no-install"], { cwd: projectDirectory });
});

test("Android bundles the booking sound as a raw resource", () => {
  assert.ok(readProjectFile(`android/app/src/main/res/raw/${SOUND_FILE}`, null).equals(sound));
});

test("iOS bundles the booking sound in its resources", () => {
  assert.ok(readProjectFile(`ios/Sahra/${SOUND_FILE}`, null).equals(sound));
  assert.match(
    readProjectFile("ios/Sahra.xcodeproj/project.pbxproj"),
    /booking_alert\.wav in Resources/,
  );
});

test("the Android app declares only the permissions that it uses", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the Android app removes the permissions that libraries would add", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: true }), [
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_SETTINGS",
  ]);
});

test("the Android layout stays left to right on a phone set to Arabic", () => {
  assert.match(readProjectFile(ANDROID_MANIFEST), /android:supportsRtl="false"/);
});

test("the iOS app asks for neither the microphone nor background location", () => {
  assert.doesNotMatch(
    readProjectFile(IOS_INFO_PLIST),
    /NSMicrophoneUsage|NSLocationAlways|<string>location<\/string>/,
  );
});

test("the iOS app may run the background task", () => {
  assert.match(readProjectFile(IOS_INFO_PLIST), /UIBackgroundModes[^]*<string>processing</);
});

test("Android opens verified plan links", () => {
  assert.match(
    readProjectFile(ANDROID_MANIFEST),
    /autoVerify="true"[^]*android:scheme="https" android:host="links\.example\.com" android:pathPrefix="\/plan\/"/,
  );
});

test("iOS opens universal links", () => {
  assert.match(readProjectFile("ios/Sahra/Sahra.entitlements"), /applinks:links\.example\.com/);
});

test("both platforms open the sahra scheme", () => {
  assert.match(readProjectFile(ANDROID_MANIFEST), /android:scheme="sahra"/);
  assert.match(readProjectFile(IOS_INFO_PLIST), /CFBundleURLSchemes[^]*<string>sahra<\/string>/);
});
