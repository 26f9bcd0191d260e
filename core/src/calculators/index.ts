export * from './ratesConfig';
