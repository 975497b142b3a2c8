// Writes assets/licences.json for the bundles of the last export. With --check, it writes nothing
// and fails if the file is stale.
import { readFileSync, writeFileSync } from 'node:fs';

import { createCatalog } from './licences/createCatalog';
import { EMBEDDED_LICENCES } from './licences/embeddedLicences';
import { listPackageLicences } from './licences/packageLicences';

const CATALOG_PATH = 'assets/licences.json';

async function generateLicences(): Promise<void> {
  const catalog = createCatalog([...(await listPackageLicences()), ...EMBEDDED_LICENCES]);
  const catalogJson = JSON.stringify(catalog);

  if (!process.argv.includes('--check')) {
    writeFileSync(CATALOG_PATH, catalogJson);
  } else if (readFileSync(CATALOG_PATH, 'utf8') !== catalogJson) {
    throw new Error(`${CATALOG_PATH} is stale: run \`npm run licences\``);
  }
  console.log(`${CATALOG_PATH} is up to date: ${catalog.entries.length} entries`);
}

void generateLicences();
