import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteDocument } from '../../../core/documents/quote/document';
import { sampleSnapshot } from '../../../core/documents/quote/sample';
import { renderDocument } from '../../../core/documents/render';
import type { Business } from '../../../core/records/business';
import { useToday } from '../../components/useToday';
import { useDocumentImages } from '../../data/documentImages';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services';
import { makeStyles, radius } from '../../theme';

export function BrandingPreview({ business }: { business: Business }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { HtmlView } = useServices();
  const { locale } = useFormat();
  const today = useToday();
  const images = useDocumentImages(business);
  const html = useMemo(
    () =>
      renderDocument(quoteDocument(sampleSnapshot(business, locale, today), images), images, {
        layout: 'sheet',
      }),
    [business, locale, today, images],
  );
  return (
    <View style={styles.page}>
      <HtmlView html={html} label={t('business.branding.preview')} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: {
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 210 / 297,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
