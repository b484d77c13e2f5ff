import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {createHealthRepository, type HealthRepository} from '../../db/health/healthRepository';
import type {HealthSource} from '../../models/healthSample';

export const healthKeys = {
  all: ['health'],
  samples: (startDate: string | undefined) => ['health', 'samples', startDate ?? 'all'],
  hasManualSamples: ['health', 'hasManualSamples'],
  connection: ['health', 'connection'],
  writes: (source: HealthSource) => ['health', 'writes', source],
} as const;

export function useHealthRepository(): HealthRepository {
  const {storage} = useServices();
  const {uid} = useStore();
  return useMemo(() => createHealthRepository(uid, storage), [uid, storage]);
}

/** Runs the writes of one `source` one at a time, and refetches the health queries after each. */
export function useHealthMutation<Input = void>(
  source: HealthSource,
  writeData: (repository: HealthRepository, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const repository = useHealthRepository();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: healthKeys.writes(source),
    scope: {id: `health/${source}`},
    networkMode: 'always',
    mutationFn: (input: Input) => writeData(repository, input),
    async onSettled() {
      // Invalidation alone would let a first fetch that began before the write supply the data.
      await queryClient.cancelQueries({queryKey: healthKeys.all});
      await queryClient.invalidateQueries({queryKey: healthKeys.all});
    },
  });
}
