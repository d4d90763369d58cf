export * from './SpanPicture';
