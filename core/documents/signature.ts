export type Stroke = { x: number; y: number }[];

/** In points. Initials pass; a tap or a slip of the finger does not. */
const LEAST_INK = 80;

const strokeLength = (stroke: Stroke): number =>
  stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);

export const hasEnoughInk = (strokes: Stroke[]): boolean =>
  strokes.reduce((length, stroke) => length + strokeLength(stroke), 0) >= LEAST_INK;
