import { toLocalDate } from '../domain/dates';
import type { LocalDate } from '../domain/records';
import { useClockValue } from './useClockValue';

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
