import { useMutation, useQuery } from '@tanstack/react-query';

import { api, getItems } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';

export type TrainingModule = Schema<'TrainingModuleReply'>;

const TRAINING_KEY = ['training'];

function refetchTraining(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TRAINING_KEY });
}

/** Every module with its text, so that guides open offline. Agents also get the drafts. */
export function useTrainingModules() {
  return useQuery({
    queryKey: [...TRAINING_KEY, 'modules'],
    queryFn: () => getItems(api.GET('/api/v1/training-modules')),
  });
}

export function usePublishedModules(criterion?: string): TrainingModule[] {
  const { data: modules = [] } = useTrainingModules();
  return modules.filter(
    (module) => module.published && (!criterion || module.criterion === criterion),
  );
}

export function useTeamProgress(propertyId: string) {
  const params = { path: { propertyId } };
  return useQuery({
    queryKey: [...TRAINING_KEY, 'team', propertyId],
    queryFn: () =>
      getItems(api.GET('/api/v1/properties/{propertyId}/training-progress', { params })),
  });
}

export function useCompleteModule(moduleId: string) {
  const params = { path: { moduleId } };
  return useMutation({
    mutationFn: () => api.PUT('/api/v1/training-modules/{moduleId}/completion', { params }),
    onSuccess: refetchTraining,
  });
}

/** Creates a module when `moduleId` is undefined. */
export function useSaveModule(moduleId: string | undefined) {
  return useMutation({
    mutationFn: (body: Schema<'TrainingModuleInput'>) =>
      moduleId
        ? api.PUT('/api/v1/training-modules/{moduleId}', { params: { path: { moduleId } }, body })
        : api.POST('/api/v1/training-modules', { body }),
    onSuccess: refetchTraining,
  });
}
