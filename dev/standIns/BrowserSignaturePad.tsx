import { useImperativeHandle, useRef, useState, type PointerEvent } from 'react';
import type { Stroke } from '../../core/documents/signature';
import type { SignaturePadProps } from '../../src/services/documents/types';

const PEN_WIDTH = 2.5;
const PIXELS_PER_POINT = 3;

const pathOf = (strokes: Stroke[]): string =>
  strokes.map((stroke) => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}l0 0`).join('');

function croppedPng(strokes: Stroke[], inkColor: string): string {
  const extent = (axis: 'x' | 'y') => {
    const values = strokes.flat().map((point) => point[axis]);
    const start = Math.min(...values) - PEN_WIDTH;
    return { start, pixels: (Math.max(...values) + PEN_WIDTH - start) * PIXELS_PER_POINT };
  };
  const [across, down] = [extent('x'), extent('y')];
  const canvas = Object.assign(document.createElement('canvas'), {
    width: across.pixels,
    height: down.pixels,
  });
  const pen = canvas.getContext('2d')!;
  Object.assign(pen, { strokeStyle: inkColor, lineWidth: PEN_WIDTH, lineCap: 'round', lineJoin: 'round' });
  pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  pen.translate(-across.start, -down.start);
  pen.stroke(new Path2D(pathOf(strokes)));
  return canvas.toDataURL();
}

export function BrowserSignaturePad({ ref, inkColor, onStrokeStart, onStrokeEnd }: SignaturePadProps) {
  const strokes = useRef<Stroke[]>([]);
  const [path, setPath] = useState('');
  useImperativeHandle(ref, () => ({
    clear() {
      strokes.current = [];
      setPath('');
    },
  }));

  function extend({ currentTarget: pad, pointerId, clientX, clientY }: PointerEvent) {
    if (!pad.hasPointerCapture(pointerId)) return;
    const { left, top } = pad.getBoundingClientRect();
    strokes.current.at(-1)?.push({ x: clientX - left, y: clientY - top });
    setPath(pathOf(strokes.current));
  }

  function begin(event: PointerEvent) {
    event.preventDefault();
    event.currentTarget.setPointerCapture(event.pointerId);
    strokes.current.push([]);
    extend(event);
    onStrokeStart();
  }

  return (
    <svg
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        touchAction: 'none',
        cursor: 'crosshair',
      }}
      onPointerDown={begin}
      onPointerMove={extend}
      onLostPointerCapture={() =>
        onStrokeEnd({ strokes: strokes.current, pngUri: croppedPng(strokes.current, inkColor) })
      }
    >
      <path
        d={path}
        fill="none"
        stroke={inkColor}
        strokeWidth={PEN_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
