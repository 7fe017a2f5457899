import { useEffect } from 'react';

import { useDevice } from './services';

export function useKeepAwake(isOn: boolean): void {
  const device = useDevice();

  useEffect(() => {
    if (!isOn) return;
    device.keepAwake(true);
    return () => device.keepAwake(false);
  }, [device, isOn]);
}
