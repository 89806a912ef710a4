export interface Cell {
  weekday: number;
  period: number;
}

export function isInCell(slot: Cell, cell: Cell): boolean {
  return slot.weekday === cell.weekday && slot.period === cell.period;
}
