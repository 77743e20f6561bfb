import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quote } from '../../../core/records/quote';
import { IconButton } from '../../components/IconButton';
import { size } from '../../theme';
import { AddWorkSheet } from './AddWorkSheet';
import { canRerun } from './canRerun';

export function AddWorkButton({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!canRerun(quote)) return null;
  return (
    <View>
      <IconButton
        icon="microphone"
        variant="primary"
        label={t('home.addWork.open')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {open && <AddWorkSheet quote={quote} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ button: { width: size.button, height: size.button } });
