// global-setup.ts sets both variables before a worker loads this module.
export const API_URL = process.env.E2E_API_URL ?? '';
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? '';
