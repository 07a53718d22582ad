import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * The value as it last was while this screen was in front. A list must not get new rows behind another
 * screen: a browser measures them as having no height, so the list would draw every one.
 */
export function useWhileFocused<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  const isFocused = useIsFocused();
  if (isFocused && shown !== value) setShown(value);
  return shown;
}
