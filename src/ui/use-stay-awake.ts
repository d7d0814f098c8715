import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// A browser may refuse, as it does to save its battery. The work goes on regardless.
const refusalIsFine = () => undefined;

export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const stayAwake = () => void activateKeepAwakeAsync(tag).catch(refusalIsFine);
    stayAwake();
    // A browser drops the lock whenever its tab is hidden.
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') stayAwake();
    });
    return () => {
      watch.remove();
      deactivateKeepAwake(tag).catch(refusalIsFine);
    };
  }, [tag]);
}
