// Checks what a phone build would contain, without compiling native code.
import assert from "node:assert/strict"

import { exportNativeBundles, listShippedPackages, type NativeBundle } from "./nativeBundles.mts"
import { readPrebuiltPermissions, type NativePermissions } from "./nativePermissions.mts"
import licenses from "../assets/licenses.json" with { type: "json" }

const MAX_BUNDLE_BYTE_COUNT = 11_000_000
const UNSHIPPED_SOURCE_PATTERN =
  /^(dev|test|e2e|benchmarks|scripts)\/|^(?!node_modules).*\.test\.tsx?$/

const EXPECTED_LANGUAGES = ["de", "en", "es", "fr", "ja"]

const EXPECTED_IOS_PERMISSIONS = [
  "Camera",
  "FaceID",
  "LocationWhenInUse",
  "Microphone",
  "PhotoLibraryAdd",
  "PhotoLibrary",
  "SpeechRecognition",
].map(name => `NS${name}UsageDescription`)
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "DETECT_SCREEN_CAPTURE",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WAKE_LOCK",
  // The image picker requires it to open the camera on Android 9 and earlier.
  "WRITE_EXTERNAL_STORAGE",
].map(name => `android.permission.${name}`)

function checkPermissions(permissions: NativePermissions): void {
  const { iosUsageDescriptions, iosTranslatedKeys, iosCapabilities, androidPermissions } =
    permissions
  assert.deepEqual(Object.keys(iosUsageDescriptions).sort(), EXPECTED_IOS_PERMISSIONS)
  for (const [key, description] of Object.entries(iosUsageDescriptions)) {
    assert.match(description, /^Sheaf /, `${key} has a library's default text: ${description}`)
  }
  assert.deepEqual(Object.keys(iosTranslatedKeys).sort(), EXPECTED_LANGUAGES)
  for (const keys of Object.values(iosTranslatedKeys)) {
    assert.deepEqual(keys.sort(), EXPECTED_IOS_PERMISSIONS)
  }
  assert.deepEqual(iosCapabilities, [])
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS)
  console.log("Permissions match the expected lists.")
}

function checkBundle({ platform, byteCount, sourcePaths }: NativeBundle): void {
  const unshippedPaths = sourcePaths.filter(sourcePath => UNSHIPPED_SOURCE_PATTERN.test(sourcePath))
  assert.deepEqual(unshippedPaths, [])
  assert.ok(
    byteCount < MAX_BUNDLE_BYTE_COUNT,
    `the ${platform} bundle has ${byteCount} bytes, and must stay under ${MAX_BUNDLE_BYTE_COUNT}`,
  )
  const megabytes = (byteCount / 1e6).toFixed(1)
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, without development code.`)
}

function checkLicenses(bundles: NativeBundle[]): void {
  const unlistedPackages = listShippedPackages(bundles).filter(
    name => !licenses.some(entry => entry.name === name),
  )
  assert.deepEqual(
    unlistedPackages,
    [],
    `assets/licenses.json lacks ${unlistedPackages.join(", ")}: run npm run generate:licenses`,
  )
}

checkPermissions(readPrebuiltPermissions())
const nativeBundles = exportNativeBundles()
nativeBundles.forEach(checkBundle)
checkLicenses(nativeBundles)
