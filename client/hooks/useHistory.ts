import type { Answer } from '@binocle/common';
import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Delivery, Objection } from '../services/feedbackService.ts';
import type { Scan, ScanSummary } from '../storage/scanTable.ts';
import { useServices } from './useServices.ts';

const reloadLists = (queryClient: QueryClient): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ['scans'] });

/** Makes every screen show a scan that was just added. */
export function publishScan(queryClient: QueryClient, scan: Scan): void {
  queryClient.setQueryData(['scan', scan.id], scan);
  void reloadLists(queryClient);
}

/** Starts from the scan as it is now, since a slow report can end after a correction. */
function publishChange(queryClient: QueryClient, id: string, change: Partial<Scan>): void {
  queryClient.setQueryData<Scan>(['scan', id], (scan) => scan && { ...scan, ...change });
  void reloadLists(queryClient);
}

export function useScans(limit: number): UseQueryResult<ScanSummary[]> {
  const { history } = useServices();
  return useQuery({
    queryKey: ['scans', limit],
    queryFn: () => history.list(limit),
    staleTime: Infinity,
    // A closed list is dropped, or it would flash its old rows when it opens again.
    gcTime: 0,
  });
}

export function useScan(id: string): UseQueryResult<Scan> {
  const { history } = useServices();
  return useQuery({ queryKey: ['scan', id], queryFn: () => history.get(id), staleTime: Infinity });
}

export function useCorrectScan(scan: Scan): UseMutationResult<void, Error, Answer> {
  const { history, queryClient } = useServices();
  return useMutation({
    mutationFn: (answer) => history.correct(scan.id, answer),
    onSuccess: (_, answer) => publishChange(queryClient, scan.id, { answer }),
  });
}

export function useReportScan(scan: Scan): UseMutationResult<Delivery, Error, Objection> {
  const { feedback, queryClient } = useServices();
  return useMutation({
    mutationFn: (objection) => feedback.report(scan, objection),
    onSuccess: () => publishChange(queryClient, scan.id, { disputed: true }),
  });
}

export function useRemoveScan(): UseMutationResult<void, Error, string> {
  const { history, queryClient } = useServices();
  return useMutation({ mutationFn: history.remove, onSettled: () => reloadLists(queryClient) });
}

export function useClearHistory(): UseMutationResult<void, Error, void> {
  const { history, queryClient } = useServices();
  return useMutation({ mutationFn: history.clear, onSettled: () => reloadLists(queryClient) });
}
