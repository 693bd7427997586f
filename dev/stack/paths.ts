import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/api');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
/** Generated files that are not committed. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output');
