export * from './ChartLabel';
