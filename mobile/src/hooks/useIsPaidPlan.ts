import { useAccount } from './useAccount';

export function useIsPaidPlan(): boolean {
  return useAccount().hostel.plan !== 'free';
}
