import { counterId, type Series } from '../../core/records/counter';
import { useRecord } from './records';

export function useCounter(series: Series, year: number) {
  const { record, ready } = useRecord('counters', counterId(series, year));
  return { next: record?.next ?? 1, started: record?.started ?? false, ready };
}
