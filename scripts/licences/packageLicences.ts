import { getProjectLicenses, type ILicense } from 'generate-license-file';

import { type LicensedWork, readLicenceText } from './licensedWork';
import { listShippedPackages, type PackageManifest } from './shippedPackages';

const EXPO_LICENCE_PATH = 'node_modules/expo/LICENSE';
const META_LICENCE_PATH = 'node_modules/react-native/LICENSE';

/** Packages that are published without the licence file at the root of their repository. */
const REPOSITORY_LICENCE_PATHS = {
  '@expo/ui': EXPO_LICENCE_PATH,
  '@react-native/assets-registry': META_LICENCE_PATH,
  '@react-native/js-polyfills': META_LICENCE_PATH,
  '@react-native/normalize-colors': META_LICENCE_PATH,
  '@react-native/virtualized-lists': META_LICENCE_PATH,
  'expo-router': EXPO_LICENCE_PATH,
  'metro-runtime': META_LICENCE_PATH,
};

/** Build tools that never ship, and whose dual licences would cause a warning. */
const EXCLUDED_PACKAGES = ['@bcoe/v8-coverage', 'fb-dotslash'];

function createDeclaredLicenceTexts({ name, license, author }: PackageManifest): string[] {
  // An author string has the form "name <email> (url)".
  const authorName = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author?.name;
  const subject = authorName ? `${name}, by ${authorName},` : name;
  return [
    `${subject} is published under the ${license} licence, without a licence file of its own. The standard terms follow.`,
    readLicenceText(license),
  ];
}

function findLicenceTexts(manifest: PackageManifest, projectLicences: ILicense[]): string[] {
  const packageId = `${manifest.name}@${manifest.version}`;
  const match = projectLicences.find(({ dependencies }) => dependencies.includes(packageId));
  if (!match) throw new Error(`${packageId} ships but is not a production dependency`);

  // For a package without a licence file, `content` is the SPDX identifier from its manifest.
  const hasLicenceFile = match.content !== manifest.license;
  const texts = hasLicenceFile ? [match.content] : createDeclaredLicenceTexts(manifest);
  return [...texts, ...match.notices];
}

/** Returns one work for each shipped version of each npm package. */
export async function listPackageLicences(): Promise<LicensedWork[]> {
  const projectLicences = await getProjectLicenses('package.json', {
    replace: REPOSITORY_LICENCE_PATHS,
    exclude: EXCLUDED_PACKAGES,
  });
  return listShippedPackages().map((manifest) => ({
    name: manifest.name,
    licence: manifest.license,
    texts: findLicenceTexts(manifest, projectLicences),
  }));
}
