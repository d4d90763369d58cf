/** Undefined for text that is not JSON. The error is not logged, since it quotes the stored numbers. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** No entry nests this deep. Parsing at every level of one that does would take quadratic time. */
const MAX_NESTING = 16;

/**
 * Returns where the object that opens at a given place ends, or 0 if it never does. Braces inside strings do not count.
 * One pass from the back answers for every place, since each answer follows from those after it.
 */
function objectEnds(text: string): (start: number) => number {
  // From each place: the end of the string or the object that it is in, and the nesting on the way to the latter.
  const [stringEnd, end, nesting] = [0, 0, 0].map(() => new Int32Array(text.length + 2));
  for (let at = text.length - 1; at > 0; at--) {
    const character = text[at];
    stringEnd[at] = character === '"' ? at + 1 : stringEnd[at + (character === '\\' ? 2 : 1)];
    let next = at + 1;
    if (character === '"') next = stringEnd[at + 1] || next;
    if (character === '{') next = end[at + 1];
    end[at] = character === '}' ? at + 1 : end[next];
    if (character !== '}') nesting[at] = Math.max(nesting[next], character === '{' ? nesting[at + 1] + 1 : 0);
  }
  return (start) => (nesting[start + 1] < MAX_NESTING ? end[start + 1] : 0);
}

/**
 * The entries of a damaged array that are still whole. Nothing is mended, so nothing is guessed.
 * Each opening brace gets a fresh start, since one stray quote turns all the strings after it inside out.
 */
export function wholeEntries<T>(text: string, isEntry: (value: unknown) => value is T): T[] {
  const entries: T[] = [];
  const endOfObject = objectEnds(text);
  const opening = /(":\s*)?\{(?=\s*")/g;
  for (let found; (found = opening.exec(text));) {
    const start = opening.lastIndex - 1;
    const end = endOfObject(start);
    const isValueOfField = found[1] !== undefined;
    if (end === 0 || isValueOfField) continue;
    const value = parseJson(text.slice(start, end));
    // A stray brace inside the last number would leave a valid object with that number cut short.
    const cutsNumber = /^[\d.]+\}/.test(text.slice(end, end + 30));
    if (cutsNumber || !isEntry(value)) continue;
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
