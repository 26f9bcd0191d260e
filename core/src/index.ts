export * from './ads';
export * from './calculators';
export * from './content';
export * from './koreanTime';
export * from './market';
export * from './order';
export * from './search';
