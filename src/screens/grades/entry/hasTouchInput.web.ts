export function hasTouchInput(): boolean {
  return window.matchMedia('(pointer: coarse)').matches;
}
