import { exportWebBundle } from '../../dev/stack/webBundle';

/** Exports the app once, so that every worker of this run tests the same bundle. */
export default async function exportAppForWorkers(): Promise<void> {
  process.env.WEB_BUNDLE_DIRECTORY = await exportWebBundle();
  console.log(`WEB_BUNDLE_DIRECTORY=${process.env.WEB_BUNDLE_DIRECTORY}`);
}
