import { useCallback, useEffect, useState } from 'react';
import { readValue, writeValue } from '../services/storage';

/** State that survives a restart. `saveValue(undefined)` removes it. */
export function useStoredValue(key) {
  const [entry, setEntry] = useState({});

  useEffect(() => {
    let isCurrent = true;
    readValue(key).then(value => {
      if (isCurrent) {
        // A value saved during the read is newer than the stored one.
        setEntry(current => (current.key === key ? current : { key, value }));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [key]);

  const saveValue = useCallback(
    value => {
      setEntry({ key, value });
      return writeValue(key, value);
    },
    [key],
  );

  const isLoaded = entry.key === key;
  return { isLoaded, value: isLoaded ? entry.value : undefined, saveValue };
}
