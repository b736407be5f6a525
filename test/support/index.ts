export {expect} from '@playwright/test';
export * from './check-screen.ts';
export * from './fixtures.ts';
export * from './steps.ts';
