import type { Contact, ContactWatch } from './contract';

let latest: Contact | null = null;
/** A contact makes one click at most. */
let clickOfLatest: MouseEvent | null = null;

// Watched on the window, since a browser clicks whatever is under a finger when it lifts, wherever it came down.
window.addEventListener(
  'pointerdown',
  ({ pageX, pageY, timeStamp }) => {
    latest = { x: pageX, y: pageY, downAtMs: timeStamp };
    clickOfLatest = null;
  },
  { capture: true },
);

window.addEventListener(
  'click',
  (click) => {
    // A keyboard's or a screen reader's click counts no clicks. In Firefox it counts one, but names no pointer.
    if (click.detail > 0 && click.pointerType !== '') clickOfLatest ??= click;
  },
  { capture: true },
);

// Chromium would end a swipe in a fling that moves nothing, and spend the next tap on stopping it.
window.addEventListener('touchmove', (event) => latest?.spent && event.cancelable && event.preventDefault(), {
  passive: false,
});

export const contacts: ContactWatch = {
  latest: () => latest,
  liftedAtMs: (press) =>
    clickOfLatest && Object.is(press?.nativeEvent, clickOfLatest) ? clickOfLatest.timeStamp : null,
};
