import { defineProject } from 'vitest/config';

// The rules are pure, so test files can share their imported modules.
export default defineProject({ test: { name: 'domain', isolate: false } });
