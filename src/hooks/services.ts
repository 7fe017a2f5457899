import { createContext, useContext } from 'react';

import type { Device } from '../services/device/Device';
import type { Dependencies } from '../stores/store';
import { required } from '../utils/required';

/** Separate from the dependencies, because the launch error screen needs it too. */
export const DeviceContext = createContext<Device | null>(null);
export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDevice(): Device {
  return required(useContext(DeviceContext), 'device');
}

export function useDependencies(): Dependencies {
  return required(useContext(DependenciesContext), 'running app');
}
