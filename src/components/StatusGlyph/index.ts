export * from './StatusGlyph';
