import catalog from '@/assets/licences.json';

export type LicenceEntry = (typeof catalog.entries)[number];

/** The packages, fonts and native libraries in a release. `npm run licences` generates them. */
export const LICENCE_ENTRIES: LicenceEntry[] = catalog.entries;

export function getLicenceParagraphs(entry: LicenceEntry): string[] {
  return entry.paragraphIndexes.flatMap((index) => catalog.paragraphs[index] ?? []);
}
