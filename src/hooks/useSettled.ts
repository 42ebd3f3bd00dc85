import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** What is being typed, once the typing pauses. */
export function useSettled(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
