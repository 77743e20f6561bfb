import type { ComponentProps } from 'react';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';

/** A row that does something in place, with a spinner meanwhile. */
export function BusyRow({ busy, onPress, ...props }: ComponentProps<typeof Row> & { busy: boolean }) {
  return <Row {...props} chevron={false} value={busy && <Spinner />} onPress={() => !busy && onPress?.()} />;
}
