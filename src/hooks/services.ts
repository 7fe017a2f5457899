import { createContext, useContext } from 'react';

import type { Device } from '../services/device/Device';
import type { Dependencies } from '../stores/store';
import { required } from '../utils/required';

/** Apart from the tools, since the screen that reports a failed launch needs it too. */
export const DeviceContext = createContext<Device | null>(null);
export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDevice(): Device {
  return required(useContext(DeviceContext), 'device');
}

export function useDependencies(): Dependencies {
  return required(useContext(DependenciesContext), 'running app');
}
