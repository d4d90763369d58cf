export * from './SessionFigures';
