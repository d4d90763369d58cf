export * from './axis';
export * from './traceGeometry';
