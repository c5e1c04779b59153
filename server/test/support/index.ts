export * from './http';
export * from './server';
export * from './social';
export * from './sockets';
export * from './users';
