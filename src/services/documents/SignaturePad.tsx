import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { Stroke } from '../../../core/documents/signature';
import type { SignaturePadProps } from './types';

const BARE_CANVAS = `
  body, .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: transparent; border: 0; box-shadow: none; top: 0; bottom: 0;
  }
  .m-signature-pad--footer { display: none; }`;
const SEE_THROUGH = { backgroundColor: 'transparent' };

export function SignaturePad({ ref, inkColor, onStrokeStart, onStrokeEnd }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  const strokes = useRef<Stroke[]>([]);
  useImperativeHandle(ref, () => ({ clear: () => canvas.current?.clearSignature() }));

  // The canvas answers by message: first for its points, then for its picture.
  function readPicture(json: string) {
    strokes.current = (JSON.parse(json) as { points: Stroke }[]).map(({ points }) => points);
    canvas.current?.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvas}
      penColor={inkColor}
      minWidth={1}
      maxWidth={2.5}
      trimWhitespace
      webStyle={BARE_CANVAS}
      style={SEE_THROUGH}
      webviewContainerStyle={SEE_THROUGH}
      // Keeps Android's scroll views from taking the gesture.
      nestedScrollEnabled
      onBegin={onStrokeStart}
      onEnd={() => canvas.current?.getData()}
      onGetData={readPicture}
      onOK={(pngUri) => onStrokeEnd({ strokes: strokes.current, pngUri })}
      onEmpty={() => onStrokeEnd({ strokes: [], pngUri: '' })}
    />
  );
}
