export * from './Remark';
