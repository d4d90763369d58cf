export * from './LiveChart';
