import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { haptics } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles, radius, size, space } from '../../theme';
import { LineSummary } from './LineSummary';
import type { QuoteEditing } from './useQuoteEditing';

export type LinesMode = 'editing' | 'arranging' | 'locked';

interface LineRowProps {
  line: QuoteLine;
  first: boolean;
  last: boolean;
  mode: LinesMode;
  showsVat: boolean;
  editing: QuoteEditing;
  onOpen: (line: QuoteLine) => void;
}

export const LineRow = memo(function LineRow({
  line,
  first,
  last,
  mode,
  showsVat,
  editing,
  onOpen,
}: LineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { measure } = useFormat();
  const startDrag = useReorderableDrag();
  const named = { line: line.description };

  function pickUp() {
    haptics.bump();
    startDrag();
  }

  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      {mode === 'locked' && (
        <View style={styles.summary}>
          <LineSummary line={line} showsVat={showsVat} />
        </View>
      )}
      {mode === 'editing' && (
        <Touchable style={styles.summary} onPress={() => onOpen(line)}>
          <LineSummary line={line} showsVat={showsVat} flagged />
        </Touchable>
      )}
      {mode === 'arranging' && (
        <Stack row gap="none">
          <Pressable aria-hidden tabIndex={-1} onPressIn={pickUp} style={styles.handle}>
            <Icon name="drag-vertical" color="muted" />
          </Pressable>
          <View style={styles.name}>
            <Text variant="label" numberOfLines={2}>
              {line.description}
            </Text>
            <Text variant="caption" color="muted">
              {measure(line)}
            </Text>
          </View>
          <IconButton
            icon="arrow-up"
            label={t('editor.lines.moveUp', named)}
            disabled={first}
            onPress={() => editing.moveLine(line.id, -1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('editor.lines.moveDown', named)}
            disabled={last}
            onPress={() => editing.moveLine(line.id, 1)}
          />
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('editor.lines.delete', named)}
            onPress={() => editing.deleteLine(line.id)}
          />
        </Stack>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  summary: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  handle: { width: size.target, minHeight: size.header, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, paddingVertical: space.sm },
}));
