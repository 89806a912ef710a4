export function hasTouchInput(): boolean {
  return true;
}
