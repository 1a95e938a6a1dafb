import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before a tab with unsaved work is closed or reloaded. */
export function useUnloadWarning(unsaved: boolean) {
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
