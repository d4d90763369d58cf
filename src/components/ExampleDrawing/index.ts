export * from './ExampleDrawing';
