export * from './GateDrawing';
