import { useEffect } from 'react';
import { create } from 'zustand';

const useBarTopStore = create<{ tops: number[] }>(() => ({ tops: [] }));

/** Records `top`, a floating bar's distance from the bottom edge, while the bar is mounted. */
export function useReportFloatingBarTop(top: number): void {
  useEffect(() => {
    useBarTopStore.setState(({ tops }) => ({ tops: [...tops, top] }));
    return () =>
      useBarTopStore.setState(({ tops }) => ({
        tops: tops.filter((_, index) => index !== tops.indexOf(top)),
      }));
  }, [top]);
}

/** Returns the distance from the bottom edge to the top of the highest floating bar, or 0. */
export function useFloatingBarTop(): number {
  return useBarTopStore(({ tops }) => Math.max(0, ...tops));
}
