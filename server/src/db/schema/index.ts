export * from './auth';
export * from './guides';
export * from './media';
export * from './records';
export * from './users';
