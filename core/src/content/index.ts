export * from './draftMessages';
export * from './drafts';
export * from './records';
