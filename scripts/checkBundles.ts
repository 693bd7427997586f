/** Fails if a production bundle is too large, or contains stand-ins or test code. */
import { runScript, SetupError } from '../dev/stack/errors';
import {
  exportProductionBundles,
  MAX_BUNDLE_BYTES,
  type ProductionBundle,
} from './productionBundles';

const ENTRY_PATH = 'packages/mobile/index.ts';
const FORBIDDEN_PATH_PATTERN =
  /^(dev|e2e|bench|packages\/mobile\/src\/testing|node_modules\/(@hoistwise\/dev|expo-dev-\w+|react-native-web))\/|\.test\.tsx?$/;

function findProblems({ byteCount, sourcePaths }: ProductionBundle): string[] {
  const problems = sourcePaths
    .filter((sourcePath) => FORBIDDEN_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `contains ${sourcePath}`);
  // If the source map's path format changed, the pattern above would match nothing.
  if (!sourcePaths.includes(ENTRY_PATH)) problems.push(`does not list ${ENTRY_PATH} as a source`);
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return problems;
}

runScript(async () => {
  const problems: string[] = [];
  for (const bundle of await exportProductionBundles()) {
    const { platform, byteCount, sourcePaths } = bundle;
    console.log(`${platform}: ${byteCount} bytes, ${sourcePaths.length} modules`);
    problems.push(...findProblems(bundle).map((problem) => `The ${platform} bundle ${problem}.`));
  }
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
});
