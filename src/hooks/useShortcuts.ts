import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { device } from '../services/environment';
import type { Control } from '../types/control';

/** Presses controls by their keys, where there is a keyboard. */
export function useShortcuts(controls: Control[]) {
  const focused = useIsFocused();
  const press = useEffectEvent((key: string) => {
    const control = controls.find(
      ({ shortcut, disabled }) => shortcut === key && !disabled,
    );
    control?.onPress();
    return !!control;
  });
  useEffect(
    () => (focused ? device().watchKeys?.(key => press(key)) : undefined),
    [focused],
  );
}
