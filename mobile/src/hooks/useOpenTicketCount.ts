import { useIsPaidPlan } from './useIsPaidPlan';
import { useTickets } from './useTickets';

/** Counts the tickets that are not fixed. Undefined while loading and on the free plan. */
export function useOpenTicketCount(): number | undefined {
  const isPaidPlan = useIsPaidPlan();
  const counts = useTickets('open').data?.pages[0]?.counts;
  return isPaidPlan && counts ? counts.open + counts.inProgress : undefined;
}
