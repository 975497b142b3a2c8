// Prints the size and the fonts of each exported bundle, and fails if one breaks a release rule.
import { findViolations, listFonts } from './bundles/bundleRules';
import { PLATFORMS, readExportedBundle } from './bundles/exportedBundle';

const bundles = PLATFORMS.map(readExportedBundle);

for (const bundle of bundles) {
  const megabytes = (bundle.byteCount / 1_000_000).toFixed(2);
  const format = bundle.isBytecode ? 'Hermes bytecode' : 'JavaScript (size limit not checked)';
  const fonts = listFonts(bundle).join(', ');
  console.log(`${bundle.platform}: ${megabytes} MB of ${format}; fonts: ${fonts}`);
}

const violations = bundles.flatMap(findViolations);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
