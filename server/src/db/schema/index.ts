export * from './auth';
export * from './guides';
export * from './media';
export * from './messages';
export * from './moderation';
export * from './records';
export * from './social';
export * from './users';
