import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// Unless they are declared optional, the CAMERA permission makes both camera features required.
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.nfc',
  'android.hardware.usb.host',
];

/** Keeps the app installable on an Android phone that lacks a camera, NFC or USB host mode. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...OPTIONAL_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];
    return modConfig;
  });

export default withOptionalHardware;
