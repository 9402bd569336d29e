import { type LocalDate, toLocalDate } from '../domain/localDate';
import { useClockValue } from './useClockValue';

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
