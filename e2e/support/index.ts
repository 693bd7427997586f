export { expect } from '@playwright/test';

export * from '../../dev/stack/accounts';
export { queryDatabase } from '../../dev/stack/database';
export { requestJson } from '../../dev/stack/http';
export * from './app';
export * from './fixtures';
export * from './session';
export * from './signIn';
