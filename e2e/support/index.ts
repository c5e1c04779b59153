export { expect } from '@playwright/test';

export * from './api';
export * from './capture-screen';
export * from './device';
export * from './elements';
export * from './fixtures';
export * from './moderation';
export * from './social';
export * from './urls';
