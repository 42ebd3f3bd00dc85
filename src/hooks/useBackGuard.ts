import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { device } from '../services/environment';

/** Makes Back call `onBack` instead, also on a stack's only screen, where it would close the app. */
export function useBackGuard(onBack: () => void) {
  const focused = useIsFocused();
  const press = useEffectEvent(onBack);
  usePreventRemove(true, onBack);
  useEffect(
    () => (focused ? device().catchBack?.(() => press()) : undefined),
    [focused],
  );
}
