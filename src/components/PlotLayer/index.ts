export * from './PlotLayer';
