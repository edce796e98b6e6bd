import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { api, getData, getItems } from '@/services/api/client';
import { getPagedQueryOptions } from '@/services/api/pagination';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { COMPLIANCE_KEY } from '@/services/queries/compliance';

export type Audit = Schema<'AuditReply'>;
export type Criterion = Schema<'CriterionReply'>;
export type ImprovementAction = Schema<'ImprovementActionReply'>;
export type ScoreBand = Schema<'ScoreBand'>;

function refetchCompliance(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: COMPLIANCE_KEY });
}

export function useCriteria() {
  return useQuery({
    queryKey: ['criteria'],
    queryFn: () => getItems(api.GET('/api/v1/compliance-criteria')),
  });
}

export function useCompliance(propertyId: string) {
  const params = { path: { propertyId } };
  return useQuery({
    queryKey: [...COMPLIANCE_KEY, 'property', propertyId],
    queryFn: () => getData(api.GET('/api/v1/properties/{propertyId}/compliance', { params })),
  });
}

export function useComplianceRanking() {
  return useQuery({
    queryKey: [...COMPLIANCE_KEY, 'ranking'],
    queryFn: () => getItems(api.GET('/api/v1/compliance-summaries')),
  });
}

export function useServiceMetrics(propertyId: string) {
  const params = { path: { propertyId } };
  return useQuery({
    queryKey: [...COMPLIANCE_KEY, 'metrics', propertyId],
    queryFn: () => getData(api.GET('/api/v1/properties/{propertyId}/service-metrics', { params })),
  });
}

export function useReports(propertyId: string) {
  return useInfiniteQuery(
    getPagedQueryOptions([...COMPLIANCE_KEY, 'reports', propertyId], (cursor) =>
      getData(
        api.GET('/api/v1/properties/{propertyId}/reports', {
          params: { path: { propertyId }, query: { cursor } },
        }),
      ),
    ),
  );
}

export function useReport(reportId: string) {
  const params = { path: { reportId } };
  return useQuery({
    queryKey: [...COMPLIANCE_KEY, 'report', reportId],
    queryFn: () => getData(api.GET('/api/v1/reports/{reportId}', { params })),
  });
}

export function useRecordAudit(propertyId: string) {
  const params = { path: { propertyId } };
  return useMutation({
    mutationFn: (body: Schema<'AuditInput'>) =>
      api.POST('/api/v1/properties/{propertyId}/audits', { params, body }),
    onSuccess: refetchCompliance,
  });
}

export function useSetActionDone(propertyId: string, actionId: string) {
  return useMutation({
    mutationFn: (done: boolean) =>
      api.PUT('/api/v1/properties/{propertyId}/improvement-actions/{actionId}', {
        params: { path: { propertyId, actionId } },
        body: { done },
      }),
    onSuccess: refetchCompliance,
  });
}
