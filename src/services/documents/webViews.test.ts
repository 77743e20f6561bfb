import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import SignatureCanvas from 'react-native-signature-canvas';
import { WebView } from 'react-native-webview';
import { expect, test, vi } from 'vitest';
import { HtmlView } from './HtmlView';
import { SignaturePad } from './SignaturePad';

vi.mock('react-native-signature-canvas', () => ({ default: vi.fn() }));
vi.mock('react-native-webview', () => ({ WebView: vi.fn() }));

test('a document loads, runs no script and follows no link', () => {
  renderToStaticMarkup(createElement(HtmlView, { html: '<p>Devis</p>', label: 'Devis' }));
  const [{ javaScriptEnabled, onShouldStartLoadWithRequest: mayLoad }] = WebView.mock.lastCall;
  expect(javaScriptEnabled).toBe(false);
  expect(mayLoad({ url: 'about:blank' })).toBe(true);
  expect(mayLoad({ url: 'https://example.com' })).toBe(false);
});

const points = [{ x: 1, y: 2, time: 0 }];
const PNG = 'data:image/png;base64,AA==';

test.each([
  ['its strokes and picture', [{ color: 'navy', points }], { strokes: [points], pngUri: PNG }],
  ['nothing when it is blank', [], { strokes: [], pngUri: '' }],
])('when the finger lifts, the pad gives %s', (_, groups, drawing) => {
  const onStrokeEnd = vi.fn();
  renderToStaticMarkup(createElement(SignaturePad, { inkColor: 'navy', onStrokeEnd }));
  const [{ ref, onEnd, onGetData, onOK, onEmpty }] = SignatureCanvas.mock.lastCall;
  ref.current = {
    getData: () => onGetData(JSON.stringify(groups)),
    readSignature: () => (groups.length > 0 ? onOK(PNG) : onEmpty()),
  };
  onEnd();
  expect(onStrokeEnd.mock.calls).toEqual([[drawing]]);
});
