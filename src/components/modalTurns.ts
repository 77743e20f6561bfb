// iOS takes a moment to dismiss a modal, even without animation. One that opens meanwhile never
// appears, and one that closes meanwhile stays, invisible, and takes every touch.
// `onDismiss` cannot say when it is over, since a modal that was unmounted gets no events.
const DISMISSAL_MS = 100;

let dismissal = Promise.resolve();

/** Call it as a sheet or dialog closes. Resolves once that one has gone. */
export const modalClosing = (): Promise<void> =>
  (dismissal = new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS)));

/** Resolves once another may open: at once, unless one is closing. */
export const modalTurn = (): Promise<void> => dismissal;
