import { createContext, use } from 'react';

/** The color of the container that a control is drawn on. Cards and sheets provide it. */
export const SurfaceContext = createContext<'background' | 'surface' | 'successSoft'>('background');

/** Returns the fill that sets a control apart from its container. */
export function useControlFill(): 'surface' | 'surfaceVariant' {
  return use(SurfaceContext) === 'surface' ? 'surfaceVariant' : 'surface';
}
