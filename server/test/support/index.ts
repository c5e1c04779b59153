export * from './database';
export * from './http';
export * from './media';
export * from './server';
export * from './social';
export * from './sockets';
export * from './sync';
export * from './users';
