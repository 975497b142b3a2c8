// Fonts and libraries that arrive inside an npm package or through Gradle and CocoaPods. No
// manifest lists their licences, so review this table when React Native or a native package changes.
import { type LicensedWork, readLicenceText } from './licensedWork';

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

function createWork(name: string, licence: string, attribution: string): LicensedWork {
  return { name, licence, texts: [attribution, readLicenceText(licence)] };
}

export const EMBEDDED_LICENCES: LicensedWork[] = [
  {
    name: 'Font Awesome Free Brands',
    licence: 'OFL-1.1',
    texts: [
      'The service logos are from Font Awesome Free 6.6.0 by @fontawesome.',
      readLicenceText('FontAwesome'),
    ],
  },
  {
    name: 'Material Design Icons',
    licence: 'Apache-2.0',
    texts: [readLicenceText('Pictogrammers'), readLicenceText('Apache-2.0')],
  },
  {
    name: 'ML Kit Barcode Scanning',
    licence: 'ML Kit Terms of Service',
    texts: [
      "On Android, Lazuli reads QR codes with Google's ML Kit. It is not open source. Google provides it under the ML Kit Terms of Service:",
      'https://developers.google.com/ml-kit/terms',
    ],
  },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    texts: [
      'Copyright 2006-2008, 2010-2012 The V8 project authors',
      readLicenceText('BSD-3-Clause-Google'),
    ],
  },
  {
    name: 'glog',
    licence: 'BSD-3-Clause',
    texts: ['Copyright 2008 Google Inc.', readLicenceText('BSD-3-Clause-Google')],
  },
  createWork('AndroidX', 'Apache-2.0', 'By The Android Open Source Project.'),
  createWork('Boost', 'BSL-1.0', 'By the Boost contributors.'),
  createWork('fast_float', 'MIT', 'By Daniel Lemire and contributors.'),
  createWork('fbjni', 'Apache-2.0', META_COPYRIGHT),
  createWork('fmt', 'MIT', 'By Victor Zverovich and contributors.'),
  createWork('Folly', 'Apache-2.0', META_COPYRIGHT),
  createWork('Fresco', 'MIT', META_COPYRIGHT),
  createWork('Hermes', 'MIT', META_COPYRIGHT),
  createWork('Kotlin', 'Apache-2.0', 'By JetBrains s.r.o. and contributors.'),
  createWork(
    'Material Components for Android',
    'Apache-2.0',
    'By The Android Open Source Project.',
  ),
  createWork('OkHttp and Okio', 'Apache-2.0', 'By Square, Inc.'),
  createWork('React Navigation', 'MIT', 'By the React Navigation contributors.'),
  createWork('SoLoader', 'Apache-2.0', META_COPYRIGHT),
  createWork('Yoga', 'MIT', META_COPYRIGHT),
];
