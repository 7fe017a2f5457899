import { createContext, useContext } from 'react';

import type { Device } from '../services/device/Device';
import type { Tools } from '../stores/store';
import { required } from '../utils/required';

/** Apart from the tools, since the screen that reports a failed launch needs it too. */
export const DeviceContext = createContext<Device | null>(null);
export const ToolsContext = createContext<Tools | null>(null);

export function useDevice(): Device {
  return required(useContext(DeviceContext), 'device');
}

export function useTools(): Tools {
  return required(useContext(ToolsContext), 'running app');
}
