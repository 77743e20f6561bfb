import { GoneState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

/** A detail screen whose record is still loading, or `gone`. */
export function MissingRecord({ title, gone }: { title: string; gone: boolean }) {
  return <Screen title={title}>{gone ? <GoneState /> : <Skeleton />}</Screen>;
}
