export * from './MarkGlyph';
