// Checks what can be known about the phone builds offline and without a platform SDK. See docs/releasing.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundles } from './checkPhoneBuildBundles';
import { checkLinkedLibraries, checkNativeProjects } from './checkPhoneBuildProjects';

async function checkPhoneBuild(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sound-trigger-'));
  try {
    const problems = [
      ...checkLinkedLibraries(),
      ...(await checkNativeProjects('lite', path.join(temporaryDirectory, 'lite'))),
      ...(await checkNativeProjects('full', path.join(temporaryDirectory, 'full'))),
      ...checkBundles(path.join(temporaryDirectory, 'bundles')),
    ];
    if (problems.length > 0) throw new Error(problems.join('\n'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

checkPhoneBuild().then(
  () => console.log('The bundles, linked libraries and permissions are as expected on iOS and Android.'),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
