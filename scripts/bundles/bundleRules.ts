import path from 'node:path';

import type { ExportedBundle } from './exportedBundle';

const MAX_ANDROID_BYTE_COUNT = 5_500_000;
const TOOLING_DIRECTORIES = ['dev/', 'tests/', 'e2e/', 'scripts/'];
const FONT_EXTENSIONS = ['.ttf', '.otf'];
const USED_FONTS = ['FontAwesome6_Brands.ttf', 'MaterialCommunityIcons.ttf'];

export function listFonts({ sourcePaths }: ExportedBundle): string[] {
  return sourcePaths
    .filter((sourcePath) => FONT_EXTENSIONS.includes(path.extname(sourcePath)))
    .map((sourcePath) => path.basename(sourcePath))
    .sort();
}

/** Returns one message for each release rule that `bundle` breaks. */
export function findViolations(bundle: ExportedBundle): string[] {
  const { platform, isBytecode, byteCount, sourcePaths } = bundle;
  const toolingPaths = sourcePaths.filter((sourcePath) =>
    TOOLING_DIRECTORIES.some((directory) => sourcePath.startsWith(directory)),
  );
  const unusedFonts = listFonts(bundle).filter((font) => !USED_FONTS.includes(font));
  const violations = [
    ...toolingPaths.map((sourcePath) => `${platform} bundle contains tooling: ${sourcePath}`),
    ...unusedFonts.map((font) => `${platform} bundle contains an unused font: ${font}`),
  ];
  if (platform === 'android' && isBytecode && byteCount > MAX_ANDROID_BYTE_COUNT) {
    violations.push(`android bundle has ${byteCount} bytes, limit ${MAX_ANDROID_BYTE_COUNT}`);
  }
  return violations;
}
