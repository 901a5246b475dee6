import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../app/useServices';

/** Whether the route is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appActivity } = useServices();
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => appActivity.subscribe(setIsAppActive), [appActivity]);
  return useIsFocused() && isAppActive;
}
