import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {createPlanContext} from '../../domain/dayPlan';
import {getMilestoneChanges} from '../../domain/milestones';
import type {BadgeCode} from '../../models/badge';
import {useWriteRecords} from '../store/useWriteRecords';
import {usePlanContext} from './usePlanContext';

/**
 * Awards badges, and ends finished and superseded enrollments, after any change: a completion, an
 * import, a pull or a new day. Mount it once.
 */
export function useMilestones(onBadgesEarned: (codes: BadgeCode[]) => void): void {
  const {clock} = useServices();
  const writeRecords = useWriteRecords();
  const context = usePlanContext();
  const notifyBadgesEarned = useEffectEvent(onBadgesEarned);

  useEffect(() => {
    const {userBadges, enrollments} = getMilestoneChanges(context, clock.getNow());
    if (userBadges.length + enrollments.length === 0) {
      return;
    }
    // The changes are computed again inside the write, where no earlier write is still queued.
    let earnedCodes: BadgeCode[] = [];
    writeRecords(snapshot => {
      const changes = getMilestoneChanges(
        createPlanContext(snapshot, context.exercises, context.today),
        clock.getNow(),
      );
      earnedCodes = changes.userBadges.map(({id}) => id);
      return changes;
    }).then(isStored => {
      if (isStored && earnedCodes.length > 0) {
        notifyBadgesEarned(earnedCodes);
      }
    });
  }, [context, clock, writeRecords]);
}
