import type { LicensedWork } from './licensedWork';
import { reflowText } from './reflowText';

interface LicenceCatalog {
  entries: { name: string; licence: string; paragraphIndexes: number[] }[];
  /** Each distinct paragraph once, because most licences differ only in their copyright line. */
  paragraphs: string[];
}

function removeDuplicates(values: string[]): string[] {
  return [...new Set(values)];
}

/** Compares code units, so that the order does not depend on the machine's locale data. */
function compareNames(left: string, right: string): number {
  return left.toLowerCase() < right.toLowerCase() ? -1 : 1;
}

/** Creates one entry for each name, which covers all the shipped versions of a package. */
export function createCatalog(works: LicensedWork[]): LicenceCatalog {
  const names = removeDuplicates(works.map((work) => work.name)).sort(compareNames);
  const entries = names.map((name) => {
    const versions = works.filter((work) => work.name === name);
    return {
      name,
      licence: removeDuplicates(versions.map((work) => work.licence)).join(', '),
      paragraphs: removeDuplicates(versions.flatMap((work) => work.texts)).flatMap(reflowText),
    };
  });
  const allParagraphs = removeDuplicates(entries.flatMap((entry) => entry.paragraphs));

  return {
    entries: entries.map(({ name, licence, paragraphs }) => ({
      name,
      licence,
      paragraphIndexes: paragraphs.map((paragraph) => allParagraphs.indexOf(paragraph)),
    })),
    paragraphs: allParagraphs,
  };
}
