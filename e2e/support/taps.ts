/** Counts the pointer presses that reach the page from now on. Resolves with a reader of the count. */
export async function startCountingTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
