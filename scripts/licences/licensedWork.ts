import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A package, font or native library that ships in the app. */
export interface LicensedWork {
  name: string;
  licence: string;
  texts: string[];
}

/** Reads a licence text that no shipped package provides. */
export function readLicenceText(name: string): string {
  return readFileSync(path.join('scripts', 'licences', 'texts', `${name}.txt`), 'utf8');
}
