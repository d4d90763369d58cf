export * from './NoticeToasts';
