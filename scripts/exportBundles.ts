// Exports the production entry point for Android and iOS, with source maps.
import { execSync } from 'node:child_process';

import { OUTPUT_DIRECTORY, PLATFORMS } from './bundles/exportedBundle';

// React Native's only Linux build of the Hermes compiler is for x64.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const options = [
  ...PLATFORMS.map((platform) => `--platform ${platform}`),
  `--output-dir ${OUTPUT_DIRECTORY}`,
  '--source-maps',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
];

execSync(`npx expo export ${options.join(' ')}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});
