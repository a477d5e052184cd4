// Checks what can be known about the phone builds offline and without a platform SDK. See docs/releasing.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBundleProblems } from './checkPhoneBuildBundles';
import { findLinkedLibraryProblems, findNativeProjectProblems } from './checkPhoneBuildProjects';

async function validatePhoneBuild(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sound-trigger-'));
  try {
    const problems = [
      ...findLinkedLibraryProblems(),
      ...(await findNativeProjectProblems('lite', path.join(temporaryDirectory, 'lite'))),
      ...(await findNativeProjectProblems('full', path.join(temporaryDirectory, 'full'))),
      ...findBundleProblems(path.join(temporaryDirectory, 'bundles')),
    ];
    if (problems.length > 0) throw new Error(problems.join('\n'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

validatePhoneBuild().then(
  () => console.log('The bundles, linked libraries and permissions are as expected on iOS and Android.'),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
