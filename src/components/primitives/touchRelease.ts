import type { TouchEvent as ReactTouchEvent } from 'react';

/** A touch this soon after a scroll event may be meant to stop the scrolling. */
const SCROLL_SETTLE_MS = 200;
const MAX_TAP_DURATION_MS = 300;
const TEXT_INPUT_SELECTOR = 'input:not([inputmode=none]), textarea, [contenteditable]';

let lastScrollMs = -Infinity;
addEventListener('scroll', (event) => (lastScrollMs = event.timeStamp), { capture: true });

/**
 * Clicks the touched element as the finger lifts, in place of the browser's emulated mouse events.
 * Any touch that is not plainly a tap is left to the browser.
 */
export function clickOnRelease(startEvent: ReactTouchEvent<HTMLElement>): void {
  const { currentTarget: element, timeStamp: startMs, touches } = startEvent;
  // Only the browser's own click moves the focus, which closes the on-screen keyboard.
  if (touches.length > 1 || document.activeElement?.matches(TEXT_INPUT_SELECTOR)) return;
  const controller = new AbortController();
  const options = { signal: controller.signal };
  const stopListening = (): void => controller.abort();

  function handleRelease(event: TouchEvent): void {
    stopListening();
    const isBrief = event.timeStamp - startMs <= MAX_TAP_DURATION_MS;
    const hasScrolled = lastScrollMs > startMs - SCROLL_SETTLE_MS;
    if (!isBrief || hasScrolled || !event.cancelable || event.touches.length > 0) return;
    event.preventDefault();
    element.click();
  }

  element.addEventListener('touchend', handleRelease, options);
  element.addEventListener('touchcancel', stopListening, options);
  element.addEventListener('touchmove', stopListening, { ...options, passive: true });
}
