export * from './http';
export * from './server';
export * from './users';
