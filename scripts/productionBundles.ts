import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { exportProject } from '../dev/stack/expo';
import { APP_DIRECTORY } from '../dev/stack/paths';

export const MAX_BUNDLE_BYTES = 6_500_000;

const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

export interface ProductionBundle {
  platform: Platform;
  /** The size of the Hermes bytecode, with its debug information in the source map, as released. */
  byteCount: number;
  /** The bundled modules, from the source map, relative to the repository root. */
  sourcePaths: string[];
}

/** Exports the production entry point for both platforms, and describes the bundles. */
export async function exportProductionBundles(): Promise<ProductionBundle[]> {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'hoistwise-export-'));
  const readJson = async <Value>(file: string): Promise<Value> =>
    JSON.parse(await fs.readFile(path.join(outputDirectory, file), 'utf8'));

  try {
    await exportProject(APP_DIRECTORY, ['--source-maps', '--output-dir', outputDirectory], {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    });

    const { fileMetadata } = await readJson<ExportMetadata>('metadata.json');
    return await Promise.all(
      PLATFORMS.map(async (platform) => {
        const { bundle } = fileMetadata[platform];
        const { size } = await fs.stat(path.join(outputDirectory, bundle));
        const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
        const sourcePaths = sources.map((source) => source.replace(/^\//, ''));
        return { platform, byteCount: size, sourcePaths };
      }),
    );
  } finally {
    await fs.rm(outputDirectory, { recursive: true, force: true });
  }
}
