export * from './ads';
export * from './calculators';
export * from './content';
export * from './digits';
export * from './koreanTime';
export * from './market';
export * from './order';
export * from './search';
