export * from './comparison';
export * from './district';
export * from './figures';
export * from './particles';
export * from './rareTypes';
export * from './records';
export * from './tradeSearch';
