import { createContext, use } from 'react';

export const ReduceMotionContext = createContext(false);

export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}
