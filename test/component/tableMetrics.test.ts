import { computeColumnWidths } from '../../src/screens/grades/table/tableMetrics';

test.each([
  { windowWidth: 360, tableWidth: 360 },
  { windowWidth: 820, tableWidth: 708 },
  { windowWidth: 1440, tableWidth: 1328 },
])('whole grade columns fill a window that is $windowWidth wide', ({ windowWidth, tableWidth }) => {
  const { name, average, assessment } = computeColumnWidths(windowWidth);

  expect((tableWidth - name - average) % assessment).toBe(0);
});
