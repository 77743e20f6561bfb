import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import type { VatMode } from '../../../core/money/totals';
import { sharedVatRate } from '../../../core/quotes/lines';
import { isLocked } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { column } from '../../components/screenLayout';
import { Section, SectionLabel } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import { QuoteProgress } from '../documents/QuoteProgress';
import { AddWorkButton } from '../home/AddWorkButton';
import { DraftAssistant } from '../home/DraftAssistant';
import { QuotePhotos } from '../home/QuotePhotos';
import { QuoteInvoices } from '../invoices/QuoteInvoices';
import { LineRow } from './LineRow';
import { linesOf, rowsOf, type EditorRow } from './lineRows';
import { QuoteHeading } from './QuoteHeading';
import { LockedNotice, ReviewButton, ReviewNotice, UnpricedNotice } from './QuoteNotices';
import { QuoteTotals } from './QuoteTotals';
import { TermsRow } from './TermsRow';
import type { SheetOpeners } from './useEditorSheet';
import { useQuoteEditing } from './useQuoteEditing';

interface QuotePageProps {
  quote: Quote;
  vatMode: VatMode;
  open: SheetOpeners;
}

/** The whole quote as one virtualised list: heading and notices, lines by type, then totals and terms. */
export const QuotePage = memo(function QuotePage({ quote, vatMode, open }: QuotePageProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const editing = useQuoteEditing(quote.id);
  const [wantsArranging, setArranging] = useState(false);
  const rows = useMemo(() => rowsOf(quote.lines), [quote.lines]);

  const count = quote.lines.length;
  const locked = isLocked(quote);
  const canArrange = !locked && count > 1;
  const arranging = wantsArranging && canArrange;
  const mode = locked ? 'locked' : arranging ? 'arranging' : 'editing';
  // Left on, the list's pan would swallow the swipe that goes back.
  const pan = useMemo(() => Gesture.Pan().enabled(arranging), [arranging]);
  const showsVat = vatMode === 'standard' && sharedVatRate(quote.lines) === null;

  const renderRow = useCallback<ListRenderItem<EditorRow>>(
    ({ item: row }) =>
      row.kind === 'group' ? (
        <View style={styles.group}>
          <SectionLabel title={t(`common.lineGroup.${row.type}`)} detail={money(row.subtotal)} />
        </View>
      ) : (
        <LineRow
          line={row.line}
          first={row.first}
          last={row.last}
          mode={mode}
          showsVat={showsVat}
          editing={editing}
          onOpen={open.line}
        />
      ),
    [t, money, mode, showsVat, editing, open],
  );

  const header = (
    <Stack>
      <QuoteHeading quote={quote} onRename={(title) => editing.change({ title })} open={open} />
      <QuoteProgress quote={quote} />
      <QuoteInvoices quote={quote} />
      {locked ? (
        <LockedNotice quote={quote} />
      ) : (
        <>
          <ReviewNotice quote={quote} />
          <DraftAssistant quote={quote} />
          <UnpricedNotice quote={quote} onOpen={open.line} />
        </>
      )}
      {count > 0 && (
        <Stack row justify="space-between" style={styles.linesTitle}>
          <Text variant="subheading">{t('editor.lines.count', { count })}</Text>
          {canArrange && (
            <Button
              compact
              variant="text"
              style={styles.arrange}
              icon={arranging ? 'check' : 'swap-vertical'}
              label={t(arranging ? 'common.done' : 'editor.lines.arrange')}
              onPress={() => setArranging(!arranging)}
            />
          )}
        </Stack>
      )}
    </Stack>
  );

  const footer = (
    <Stack gap="lg" style={styles.footer}>
      {!locked && (
        <Stack row>
          <Button
            grow
            variant="dashed"
            icon="plus"
            label={t('editor.lines.add')}
            onPress={() => open.newLine(quote)}
          />
          <AddWorkButton quote={quote} />
        </Stack>
      )}
      {count > 0 && <QuoteTotals quote={quote} vatMode={vatMode} />}
      <TermsRow quote={quote} onPress={open.terms} />
      <ReviewButton quote={quote} onConfirm={() => editing.change({ reviewed: true })} />
      <QuotePhotos quote={quote} />
      {quote.transcript !== '' && (
        <Section title={t('editor.transcript')}>
          <Card>
            <Text selectable color="muted">
              {quote.transcript}
            </Text>
          </Card>
        </Section>
      )}
    </Stack>
  );

  return (
    <ReorderableList
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      panGesture={pan}
      onReorder={({ from, to }) => editing.change({ lines: linesOf(reorderItems(rows, from, to)) })}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Stack gap="xs" style={styles.linesTitle}>
          <Text variant="subheading">{t('editor.lines.emptyTitle')}</Text>
          <Text color="muted">{t('editor.lines.emptyMessage')}</Text>
        </Stack>
      }
      ListFooterComponent={footer}
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={5}
    />
  );
});

const keyOf = ({ key }: EditorRow) => key;

const styles = StyleSheet.create({
  page: { ...column, padding: space.lg },
  linesTitle: { paddingHorizontal: space.xs, paddingTop: space.md },
  arrange: { margin: -space.md },
  group: { paddingTop: space.md, paddingBottom: space.sm },
  footer: { paddingTop: space.lg },
});
