import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DocumentImages, DocumentModel } from '../../../core/documents/model';
import { renderDocument } from '../../../core/documents/render';
import type { Layout } from '../../../core/documents/styles/stylesheet';
import { column } from '../../components/screenLayout';
import { Segmented } from '../../components/Segmented';
import { useServices } from '../../services';
import { makeStyles, space } from '../../theme';

interface DocumentViewProps {
  model: DocumentModel;
  images: DocumentImages;
  initialLayout?: Layout;
}

/** Fills a screen that does not scroll. */
export function DocumentView({ model, images, initialLayout = 'sheet' }: DocumentViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { HtmlView } = useServices();
  const [layout, setLayout] = useState(initialLayout);
  const html = useMemo(() => renderDocument(model, images, { layout }), [model, images, layout]);
  return (
    <View style={styles.desk}>
      <Segmented<Layout>
        label={t('documents.preview.layout')}
        value={layout}
        onChange={setLayout}
        options={[
          { value: 'sheet', icon: 'file-outline', label: t('documents.preview.sheet') },
          { value: 'reading', icon: 'cellphone', label: t('documents.preview.reading') },
        ]}
      />
      <View style={styles.paper}>
        <HtmlView html={html} label={t('documents.preview.document')} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, raised }) => ({
  desk: { ...column, flex: 1, gap: space.md, paddingTop: space.md, paddingHorizontal: space.md },
  paper: { ...raised, flex: 1, backgroundColor: colors.paper },
}));
