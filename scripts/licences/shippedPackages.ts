import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, readExportedBundle } from '../bundles/exportedBundle';

export interface PackageManifest {
  name: string;
  version: string;
  license: string;
  author?: string | { name: string };
}

/** Matches a path up to its innermost package directory, with the scope if there is one. */
const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;

function runAutolinking<Output>(command: string, platform: string): Output {
  const commandLine = `npx expo-modules-autolinking ${command} --platform ${platform} --json`;
  return JSON.parse(execSync(commandLine, { encoding: 'utf8' }));
}

/** Includes expo-dev-client's modules, because an Android release links their inactive variants. */
function listAutolinkedPaths(platform: string): string[] {
  const expoModules = runAutolinking<Record<string, { path: string }>>('search', platform);
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ].map((absolutePath) => path.relative('.', absolutePath).replaceAll('\\', '/'));
}

/** Lists the npm packages whose JavaScript is in a bundle or whose native code is linked. */
export function listShippedPackages(): PackageManifest[] {
  const directories = PLATFORMS.flatMap((platform) => [
    ...readExportedBundle(platform).sourcePaths,
    ...listAutolinkedPaths(platform),
  ]).flatMap((shippedPath) => PACKAGE_DIRECTORY_PATTERN.exec(shippedPath)?.[0] ?? []);

  return [...new Set(directories)]
    .sort()
    .map((directory) => JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')));
}
