import { findFocusTarget } from '../../../src/components/arrowKeyNavigation';

// A B C
// D   E
const controls = [
  { name: 'E', x: 190, y: 50 },
  { name: 'D', x: 0, y: 50 },
  { name: 'C', x: 200, y: 0 },
  { name: 'B', x: 100, y: 0 },
  { name: 'A', x: 0, y: 0 },
];

test.each([
  ['ArrowDown', 'A', 'D'],
  ['ArrowDown', 'B', 'E'],
  ['ArrowDown', 'E', 'E'],
  ['ArrowUp', 'E', 'C'],
  ['ArrowUp', 'B', 'B'],
  ['ArrowRight', 'A', 'B'],
  ['ArrowRight', 'C', 'D'],
  ['ArrowRight', 'E', 'E'],
  ['ArrowLeft', 'D', 'C'],
  ['ArrowLeft', 'A', 'A'],
  ['Home', 'E', 'A'],
  ['End', 'B', 'D'],
  ['Tab', 'A', undefined],
])('%s on control %s targets %s', (key, currentName, expectedName) => {
  const current = controls.find(({ name }) => name === currentName);
  expect(findFocusTarget(controls, current, key)?.name).toBe(expectedName);
});
