import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { Target } from '../../domain/measuring/enter';
import { useIsDialogOpen } from '../../ui/layers';

/** What is typed on the keypad, or null while it is closed. It closes after the last field; in a browser, a digit opens it. */
export function useKeypad(armed: Target | null) {
  const [typed, setTyped] = useState<string | null>(null);
  const [armedBefore, setArmedBefore] = useState(armed);
  if (armed !== armedBefore) {
    setArmedBefore(armed);
    if (!armed) setTyped(null);
  }

  const focused = useIsFocused();
  const covered = useIsDialogOpen();
  const listening = Platform.OS === 'web' && focused && !covered && armed !== null;
  useEffect(() => {
    if (!listening) return;
    const onKeyDown = (event: KeyboardEvent) => {
      const inField = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      if (inField || event.ctrlKey || event.metaKey || event.altKey || !/^\d$/.test(event.key)) return;
      event.preventDefault();
      setTyped((before) => (before ?? '') + event.key);
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [listening]);

  return [typed, setTyped] as const;
}
