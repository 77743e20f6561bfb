import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Quote } from '../../../core/records/quote';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Photo } from './photos/Photo';

/** A quote's site photos, each with what the draft took from it. */
export function QuotePhotos({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const [enlargedKey, setEnlargedKey] = useState<string | null>(null);
  if (quote.photoKeys.length === 0) return null;

  const photos = quote.photoKeys.map((key, index) => {
    const taken = quote.photoFindings.filter(({ photoKey }) => photoKey === key).map(({ text }) => text);
    const findings = taken.join('\n') || (quote.generationId ? t('home.photos.nothingTaken') : '');
    return { key, findings, name: t('home.photos.photo', { number: index + 1 }) };
  });
  const enlarged = photos.find(({ key }) => key === enlargedKey);

  return (
    <Section title={t('home.photos.title')}>
      <RowGroup>
        {photos.map(({ key, name, findings }) => (
          <Row
            key={key}
            title={name}
            subtitle={findings}
            leading={<Photo photoKey={key} label="" style={styles.thumbnail} />}
            onPress={() => setEnlargedKey(key)}
          />
        ))}
      </RowGroup>
      {enlarged && (
        <Sheet title={enlarged.name} onClose={() => setEnlargedKey(null)}>
          <Photo photoKey={enlarged.key} label={enlarged.name} resizeMode="contain" style={styles.enlarged} />
          {!!enlarged.findings && <Text>{enlarged.findings}</Text>}
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 64 }, enlarged: { aspectRatio: 1 } });
