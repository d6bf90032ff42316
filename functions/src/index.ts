export * from './account';
export * from './feeds';
export * from './media';
export * from './reports';
export * from './roles';
export * from './secondOpinion';
export * from './signIn';
export * from './subscriptions';
