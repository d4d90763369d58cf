// In a browser, `pointerEvents` is only inherited, and libraries' views turn it back on for their children.
const rule = document.createElement('style');
rule.textContent = '[data-untouchable], [data-untouchable] * { pointer-events: none !important }';
document.head.append(rule);

export const UNTOUCHABLE = { dataSet: { untouchable: true } };
