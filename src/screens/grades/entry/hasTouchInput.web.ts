const touchQuery = window.matchMedia('(pointer: coarse)');

export function hasTouchInput(): boolean {
  return touchQuery.matches;
}
