/** Undefined for text that is not JSON. The error is not logged, since it quotes the stored numbers. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Where the object that opens at `start` ends. Braces inside strings do not count. */
function endOfObject(text: string, start: number): number {
  const stringOrBrace = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g;
  stringOrBrace.lastIndex = start;
  let depth = 0;
  for (let token; (token = stringOrBrace.exec(text));) {
    if (token[0] === '{') depth++;
    if (token[0] === '}' && --depth === 0) return stringOrBrace.lastIndex;
  }
  return start;
}

/**
 * The entries of a damaged array that are still whole. Nothing is mended, so nothing is guessed.
 * Each opening brace gets a fresh start, since one stray quote turns all the strings after it inside out.
 */
export function wholeEntries<T>(text: string, isEntry: (value: unknown) => value is T): T[] {
  const entries: T[] = [];
  const opening = /(":\s*)?\{(?=\s*")/g;
  for (let found; (found = opening.exec(text));) {
    const start = opening.lastIndex - 1;
    const end = endOfObject(text, start);
    const value = parseJson(text.slice(start, end));
    const isValueOfField = found[1] !== undefined;
    // A stray brace inside the last number would leave a valid object with that number cut short.
    const cutsNumber = /^[\d.]+\}/.test(text.slice(end, end + 30));
    if (isValueOfField || cutsNumber || !isEntry(value)) continue;
    entries.push(value);
    opening.lastIndex = end;
  }
  return entries;
}

/** The numbers and booleans of a damaged object that are still whole, with their names. */
export function wholeFields(text: string): Record<string, unknown> {
  const fields = [...text.matchAll(/"(\w+)":\s*(true|false|\d+)(?=\s*[,}])/g)];
  return Object.fromEntries(fields.map(([, name, value]) => [name, parseJson(value)]));
}
