import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {FunctionError} from '../../api/callFunction';
import type {CoachStatus} from '../../models/coach';
import {useEntitlement} from '../entitlement/useEntitlement';
import {coachKeys} from './coachKeys';

export type CoachFailure = 'quota_exceeded' | 'coach_unavailable' | 'pro_required' | 'unreachable';

const NAMED_FAILURES = ['quota_exceeded', 'coach_unavailable', 'pro_required'] as const;

export function getCoachFailure(error: Error): CoachFailure {
  const reason = error instanceof FunctionError ? error.reason : undefined;
  return NAMED_FAILURES.find(failure => failure === reason) ?? 'unreachable';
}

/** Runs a PRO request, and keeps the cached limits and entitlement in step with its outcome. */
export function useCoachRequest<Request, Response extends {status: CoachStatus}>(
  sendRequest: (request: Request) => Promise<Response>,
): UseMutationResult<Response, Error, Request> {
  const queryClient = useQueryClient();
  const {refresh} = useEntitlement();
  return useMutation({
    // A request that is made offline must fail, not wait and run unasked later.
    networkMode: 'always',
    mutationFn: sendRequest,
    onSuccess: ({status}) => queryClient.setQueryData(coachKeys.status, status),
    onError(error) {
      if (getCoachFailure(error) === 'pro_required') {
        refresh();
      }
      void queryClient.invalidateQueries({queryKey: coachKeys.status});
    },
  });
}
