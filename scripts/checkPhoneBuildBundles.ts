import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  EXCLUDED_LIBRARIES,
  PHONE_PLATFORMS,
  type PhonePlatform,
  PROJECT_DIRECTORY,
  runTool,
} from './checkPhoneBuildTools';

const ENTRY_MODULE = '/index.ts';
const TOOLING_MODULE_PATTERN = /^\/(dev|test|e2e|bench|scripts|server)\/|^\/src\/.*\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string }>;
}

/** Exports both bundles to `outputDirectory` and returns their problems. */
export function findBundleProblems(outputDirectory: string): string[] {
  // Neither bytecode nor minification changes which modules a bundle holds.
  const args = ['export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', outputDirectory];
  // Without LOG_EVENTS, Expo CLI writes its log into the project directory.
  runTool('expo', args, PROJECT_DIRECTORY, { LOG_EVENTS: `${outputDirectory}.log` });

  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return PHONE_PLATFORMS.flatMap((platform) => {
    const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
    return findModuleProblems(platform, readJson<{ sources: string[] }>(sourceMapPath).sources);
  });
}

/** `modulePaths` start with `/` for the project directory, as in Metro's source maps. */
export function findModuleProblems(platform: PhonePlatform, modulePaths: string[]): string[] {
  if (!modulePaths.includes(ENTRY_MODULE)) return [`The ${platform} source map does not list ${ENTRY_MODULE}`];
  return modulePaths
    .filter(
      (modulePath) =>
        TOOLING_MODULE_PATTERN.test(modulePath) ||
        EXCLUDED_LIBRARIES[platform].some((library) => modulePath.includes(`/node_modules/${library}/`)),
    )
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}`);
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
