export * from './LiveReadout';
