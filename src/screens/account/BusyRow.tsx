import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../components/Row';
import { useTheme } from '../../theme';

/** A row that does something in place, with a spinner meanwhile. */
export function BusyRow({ busy, onPress, ...props }: ComponentProps<typeof Row> & { busy: boolean }) {
  const { colors } = useTheme();
  return (
    <Row
      {...props}
      chevron={false}
      value={busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={() => !busy && onPress?.()}
    />
  );
}
