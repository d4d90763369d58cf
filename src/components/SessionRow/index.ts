export * from './SessionRow';
