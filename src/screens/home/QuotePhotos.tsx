import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quote } from '../../../core/records/quote';
import { Row, RowGroup } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { size } from '../../theme';
import { Photo } from './photos/Photo';

interface Source {
  name: string;
  text: string;
  photoKey?: string;
}

/** What a quote was made from: the description, and each site photo with what the draft took from it. */
export function QuotePhotos({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Source | null>(null);
  if (quote.photoKeys.length === 0 && quote.transcript === '') return null;

  const description = { name: t('home.yourDescription'), text: quote.transcript };
  const photos = quote.photoKeys.map((photoKey, index) => {
    const taken = quote.photoFindings.filter((finding) => finding.photoKey === photoKey);
    const text = taken.map((finding) => finding.text).join('\n');
    const name = t('home.photos.photo', { number: index + 1 });
    return { photoKey, name, text: text || (quote.generationId ? t('home.photos.nothingTaken') : '') };
  });

  return (
    <View>
      <RowGroup>
        {description.text !== '' && (
          <Row
            icon="format-quote-open"
            title={description.name}
            subtitle={t('home.private')}
            onPress={() => setOpened(description)}
          />
        )}
        {photos.map((photo) => (
          <Row
            key={photo.photoKey}
            title={photo.name}
            subtitle={photo.text}
            leading={<Photo photoKey={photo.photoKey} label="" style={styles.thumbnail} />}
            onPress={() => setOpened(photo)}
          />
        ))}
      </RowGroup>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          {opened.photoKey && (
            <Photo
              photoKey={opened.photoKey}
              label={opened.name}
              resizeMode="contain"
              style={styles.enlarged}
            />
          )}
          {opened.text !== '' && <Text selectable>{opened.text}</Text>}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.target, height: size.target },
  enlarged: { aspectRatio: 1 },
});
