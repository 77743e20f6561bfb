import { useState } from 'react';

/** Keeps the text as the user types it (« 2, »), and rewrites it only when the value is changed from outside. */
export function useTypedValue<Value>(value: Value, write: (value: Value) => string) {
  const [typed, setTyped] = useState({ text: write(value), meaning: value });
  const [lastValue, setLastValue] = useState(value);
  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (!Object.is(value, typed.meaning)) setTyped({ text: write(value), meaning: value });
  }
  return [typed.text, (text: string, meaning: Value) => setTyped({ text, meaning })] as const;
}
