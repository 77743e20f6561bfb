import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View, type ImageSize, type NativeScrollEvent } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { makeStyles, radius } from '../../theme';

const ZOOM = { least: 0.4, most: 4, step: 1.6 };

/** Scrolls one way, and keeps the same spot in the middle when its content grows or shrinks. */
function CentredScroll({ horizontal = false, children }: { horizontal?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const last = useRef({ offset: 0, visible: 0, content: 0 });
  const [axis, extent] = horizontal ? (['x', 'width'] as const) : (['y', 'height'] as const);

  function resize(width: number, height: number) {
    const { offset, visible, content: before } = last.current;
    const content = { width, height }[extent];
    last.current.content = content;
    if (before === 0 || (!horizontal && offset === 0)) return;
    const centred = ((offset + visible / 2) * content) / before - visible / 2;
    scroller.current?.scrollTo({ [axis]: Math.max(0, centred), animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal={horizontal}
      nestedScrollEnabled
      tabIndex={0}
      scrollEventThrottle={16}
      contentContainerStyle={styles.centred}
      onLayout={({ nativeEvent }) => (last.current.visible = nativeEvent.layout[extent])}
      onScroll={({ nativeEvent }: { nativeEvent: NativeScrollEvent }) =>
        (last.current.offset = nativeEvent.contentOffset[axis])
      }
      onContentSizeChange={resize}
    >
      {children}
    </ScrollView>
  );
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** One more button, beside those that zoom. */
  action?: ReactNode;
  buttons: 'right' | 'below';
}

/** Fills its parent. It opens at full width, where a receipt can be read, and zooms by pinch or by button. */
export function ZoomableImage({ uri, label, action, buttons }: ZoomableImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [paneWidth, setPaneWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [zoom, setZoom] = useState(1);
  // Android's `getSize` refuses a `data:` address, and a browser's `onLoad` gives no size.
  const takeShape = (image?: ImageSize) => image && setAspectRatio(image.width / image.height);
  useEffect(
    () =>
      void Image.getSize(
        uri,
        (width, height) => takeShape({ width, height }),
        () => {},
      ),
    [uri],
  );

  const zoomBy = (factor: number) =>
    setZoom((now) => Math.min(ZOOM.most, Math.max(ZOOM.least, now * factor)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(scaleChange));

  return (
    // On Android a sheet is a window of its own, which the app's gesture root does not reach.
    <GestureHandlerRootView style={[styles.frame, buttons === 'right' && styles.row]}>
      <GestureDetector gesture={pinch} touchAction="manipulation">
        <View style={styles.pane} onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}>
          <CentredScroll>
            <CentredScroll horizontal>
              <Image
                accessible
                accessibilityLabel={label}
                source={{ uri }}
                onLoad={({ nativeEvent }) => takeShape(nativeEvent.source)}
                style={{
                  width: paneWidth * zoom,
                  height: (paneWidth * zoom) / aspectRatio,
                  alignSelf: 'center',
                }}
              />
            </CentredScroll>
          </CentredScroll>
        </View>
      </GestureDetector>
      <View style={[styles.tools, buttons === 'below' && styles.row]}>
        <IconButton
          icon="magnify-plus-outline"
          label={t('expenses.receipt.zoomIn')}
          disabled={zoom === ZOOM.most}
          onPress={() => zoomBy(ZOOM.step)}
        />
        <IconButton
          icon="magnify-minus-outline"
          label={t('expenses.receipt.zoomOut')}
          disabled={zoom === ZOOM.least}
          onPress={() => zoomBy(1 / ZOOM.step)}
        />
        {action}
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pane: { flex: 1, backgroundColor: colors.neutralTint },
  centred: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  tools: { justifyContent: 'center' },
}));
