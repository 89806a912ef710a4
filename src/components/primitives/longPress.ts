import type { PointerEvent as ReactPointerEvent } from 'react';

const LONG_PRESS_DELAY_MS = 500;
const MAX_POINTER_TRAVEL = 10;

/** Swallows the click and the context menu of the current press, which may end on another element. */
function suppressPressEvents(): void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  const suppressEvent = (event: Event): void => {
    event.preventDefault();
    event.stopPropagation();
  };
  const stopSuppressing = (): void => controller.abort();

  addEventListener('contextmenu', suppressEvent, options);
  addEventListener('click', suppressEvent, options);
  for (const type of ['click', 'pointerdown', 'keydown']) {
    addEventListener(type, stopSuppressing, options);
  }
}

/** Calls `onLongPress` unless the pointer of `downEvent` is released, moved or cancelled before. */
export function startLongPress(downEvent: ReactPointerEvent, onLongPress: () => void): void {
  if (downEvent.button !== 0) return;
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  const timer = setTimeout(completePress, LONG_PRESS_DELAY_MS);

  function cancelPress(): void {
    clearTimeout(timer);
    controller.abort();
  }

  function completePress(): void {
    cancelPress();
    suppressPressEvents();
    onLongPress();
  }

  function checkTravel({ clientX, clientY }: PointerEvent): void {
    const travel = Math.hypot(clientX - downEvent.clientX, clientY - downEvent.clientY);
    if (travel > MAX_POINTER_TRAVEL) cancelPress();
  }

  addEventListener('pointerup', cancelPress, options);
  addEventListener('pointercancel', cancelPress, options);
  addEventListener('pointermove', checkTravel, options);
  // Android opens its context menu before the delay has elapsed.
  addEventListener('contextmenu', (event) => event.preventDefault(), options);
}
