import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const DATA_TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

let projectDirectory: string;

function runExpoScript(scriptName: string, args: string[]) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${scriptName}`), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(runExpoScript('autolinking', [command, '--platform', platform, '--json']));
}

function readProjectFile(filePath: string) {
  return fs.readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

function readXml(filePath: string): Promise<any> {
  return XML.parseXMLAsync(readProjectFile(filePath));
}

/** Prebuild rewrites package.json, so it runs on a copy of its inputs. */
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lazuli-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoScript('cli', ['prebuild', '--no-install']);
});

afterAll(() => {
  fs.rmSync(projectDirectory, { recursive: true, force: true });
});

describe('Android', () => {
  let expoModules;
  let libraryManifests;
  let mainManifest;
  let application;

  async function readManifest(sourceSetDirectory: string) {
    return (await readXml(path.join(sourceSetDirectory, 'AndroidManifest.xml'))).manifest;
  }

  function readLibraryManifests() {
    const { dependencies } = runAutolinking('react-native-config', 'android');
    const libraries = [
      ...expoModules.flatMap((expoModule) => expoModule.projects),
      ...Object.values<any>(dependencies).map((dependency) => dependency.platforms.android),
    ];
    return Promise.all(
      libraries
        .map((library) => path.join(library.sourceDir, 'src/main'))
        .filter((directory) => fs.existsSync(path.join(directory, 'AndroidManifest.xml')))
        .map(readManifest),
    );
  }

  function getName(element) {
    return element.$['android:name'];
  }

  function isRemovalMarker(element) {
    return element.$['tools:node'] === 'remove';
  }

  /** Merges as Gradle does, but without the manifests of Maven dependencies. */
  async function getMergedPermissions(buildType: string) {
    const buildTypeManifest = await readManifest(`android/app/src/${buildType}`);
    const permissions = [buildTypeManifest, mainManifest, ...libraryManifests].flatMap(
      (manifest) => manifest['uses-permission'] ?? [],
    );
    const removedNames = permissions.filter(isRemovalMarker).map(getName);
    const mergedNames = permissions.map(getName).filter((name) => !removedNames.includes(name));
    return [...new Set(mergedNames)].sort();
  }

  beforeAll(async () => {
    expoModules = runAutolinking('resolve', 'android').modules;
    libraryManifests = await readLibraryManifests();
    mainManifest = await readManifest('android/app/src/main');
    [application] = mainManifest.application;
  });

  test('a release build has only the expected permissions', async () => {
    expect(await getMergedPermissions('release')).toEqual([
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.NFC',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('a release build removes %s, whichever dependency declares it', async (permission) => {
    const releaseManifest = await readManifest('android/app/src/release');
    const permissions = [...mainManifest['uses-permission'], ...releaseManifest['uses-permission']];

    expect(permissions.filter(isRemovalMarker).map(getName)).toContain(
      `android.permission.${permission}`,
    );
  });

  test.each(['debug', 'debugOptimized'])(
    'a %s build keeps INTERNET for Metro',
    async (buildType) => {
      expect(await getMergedPermissions(buildType)).toContain('android.permission.INTERNET');
    },
  );

  test('the ML Kit telemetry uploaders are removed', () => {
    const components = [...application.service, ...application.receiver];

    expect(components.filter(isRemovalMarker).map(getName)).toEqual([
      `${DATA_TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
      `${DATA_TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
      `${DATA_TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    ]);
  });

  test('backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('over-the-air updates are off', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test.each(['camera', 'camera.autofocus', 'nfc', 'usb.host'])('%s is optional', (feature) => {
    expect(mainManifest['uses-feature']).toContainEqual({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    });
  });

  test('the QR decoder is bundled', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^VisionCamera_enableCodeScanner=true$/m,
    );
  });

  test('frame processors are off', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^VisionCamera_enableFrameProcessors=false$/m,
    );
  });

  test('predictive back is off, so that back reaches BackHandler', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('attaching a key, which is also a keyboard, does not recreate the activity', () => {
    const [mainActivity] = application.activity;

    expect(mainActivity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden']),
    );
  });

  test.each([
    ['android:navigationBarColor', '@android:color/transparent'],
    ['android:enforceNavigationBarContrast', 'false'],
  ])('the navigation bar is transparent: %s is %s', async (itemName, expectedValue) => {
    const { resources } = await readXml('android/app/src/main/res/values/styles.xml');
    const appTheme = resources.style.find((style) => style.$.name === 'AppTheme');

    expect(appTheme.item.find((item) => item.$.name === itemName)._).toBe(expectedValue);
  });

  test.each([
    ['values', 'colorPrimary', '#1C16B4'],
    ['values', 'splashscreen_background', '#FFFFFF'],
    ['values-night', 'splashscreen_background', '#000000'],
  ])('%s sets %s to %s', async (directory, colorName, expectedColor) => {
    const { resources } = await readXml(`android/app/src/main/res/${directory}/colors.xml`);

    expect(resources.color).toContainEqual({ $: { name: colorName }, _: expectedColor });
  });

  test.each(['background', 'foreground', 'monochrome'])(
    'the icon has a %s layer',
    async (layer) => {
      const icon = await readXml('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

      expect(icon['adaptive-icon'][layer]).toEqual([
        { $: { 'android:drawable': `@mipmap/ic_launcher_${layer}` } },
      ]);
    },
  );

  test.each(['card-reader', 'network-clock', 'secure-clipboard'])(
    'autolinking finds the Kotlin class of %s',
    (moduleName) => {
      const [project] = expoModules.find(({ packageName }) => packageName === moduleName).projects;
      const classPath = project.modules[0].classifier.replaceAll('.', '/');

      expect(readProjectFile(`${project.sourceDir}/src/main/java/${classPath}.kt`)).toContain(
        `class ${path.basename(classPath)} : Module()`,
      );
    },
  );
});

describe('iOS', () => {
  let expoModules;
  let infoPlist;

  beforeAll(() => {
    expoModules = runAutolinking('resolve', 'apple').modules;
    infoPlist = plist.parse(readProjectFile('ios/Lazuli/Info.plist'));
  });

  test('NFC tag reading is the only entitlement', () => {
    expect(plist.parse(readProjectFile('ios/Lazuli/Lazuli.entitlements'))).toEqual({
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  test('the OATH AID is selected before the management AID', () => {
    expect(infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers']).toEqual([
      'A0000005272101',
      'A000000527471117',
    ]);
  });

  test('the only usage texts are for NFC, the camera and the development launcher', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test.each([
    ['NFCReaderUsageDescription', 'read codes from your security key'],
    ['NSCameraUsageDescription', 'scan setup QR codes'],
  ])('%s states its purpose', (usageKey, expectedPurpose) => {
    expect(infoPlist[usageKey]).toContain(expectedPurpose);
  });

  test("a build phase strips the development launcher's local network keys from a release", () => {
    expect(readProjectFile('ios/Lazuli.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('NFC and the camera are optional', () => {
    expect(infoPlist.UIRequiredDeviceCapabilities).toEqual(['arm64']);
  });

  test.each(['$VCEnableFrameProcessors', '$VCEnableLocation'])('%s is false', (variableName) => {
    expect(readProjectFile('ios/Podfile').split('\n')).toContain(`${variableName}=false`);
  });

  test('the app targets iPhone only', () => {
    const xcodeProject = readProjectFile('ios/Lazuli.xcodeproj/project.pbxproj');

    expect(new Set(xcodeProject.match(/TARGETED_DEVICE_FAMILY = .*;/g))).toEqual(
      new Set(['TARGETED_DEVICE_FAMILY = "1";']),
    );
  });

  test.each(['card-reader', 'secure-clipboard'])(
    'autolinking finds the Swift class of %s',
    (moduleName) => {
      const { pods, modules } = expoModules.find(({ packageName }) => packageName === moduleName);
      const className = modules[0].class;

      expect(readProjectFile(`${pods[0].podspecDir}/${className}.swift`)).toContain(
        `class ${className}: Module`,
      );
    },
  );
});
