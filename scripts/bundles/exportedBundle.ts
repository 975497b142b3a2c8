import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const OUTPUT_DIRECTORY = 'dist';
export const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

export interface ExportedBundle {
  platform: Platform;
  isBytecode: boolean;
  byteCount: number;
  /** The bundled modules and assets, relative to the project root and with forward slashes. */
  sourcePaths: string[];
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Reads the output of the last `npm run export`. */
export function readExportedBundle(platform: Platform): ExportedBundle {
  const { bundle } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  return {
    platform,
    isBytecode: bundle.endsWith('.hbc'),
    byteCount: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size,
    sourcePaths: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')),
  };
}
