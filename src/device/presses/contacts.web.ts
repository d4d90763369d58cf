import type { Contact, ContactWatch } from './contract';

let latest: Contact | null = null;

// Watched on the window, since a browser clicks whatever is under a finger when it lifts, wherever it came down.
window.addEventListener(
  'pointerdown',
  ({ pageX, pageY, timeStamp }) => (latest = { x: pageX, y: pageY, downAtMs: timeStamp }),
  { capture: true },
);

// Chromium would end a swipe in a fling that moves nothing, and spend the next tap on stopping it.
window.addEventListener('touchmove', (event) => latest?.spent && event.cancelable && event.preventDefault(), {
  passive: false,
});

export const contacts: ContactWatch = {
  latest: () => latest,
  liftedAtMs(press) {
    const event = press?.nativeEvent;
    // A keyboard's or a screen reader's click counts no clicks.
    return event instanceof MouseEvent && event.detail > 0 ? event.timeStamp : null;
  },
};
