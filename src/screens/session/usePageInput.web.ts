import { useEffect } from 'react';

const INPUT_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];

/** Calls `onInput` for every click, key press and scroll in the page. */
export function usePageInput(onInput: () => void): void {
  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, passive: true, signal: controller.signal };
    INPUT_EVENTS.forEach((type) => window.addEventListener(type, onInput, options));
    return () => controller.abort();
  }, [onInput]);
}
