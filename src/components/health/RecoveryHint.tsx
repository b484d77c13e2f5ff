import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRecoveryLevel} from '../../domain/recovery';
import {useRecoveryScore} from '../../hooks/health/useRecoveryScore';
import {Banner} from '../Banner';
import {HeartPulse} from '../icons';

/** Renders nothing unless today's recovery is low. */
export function RecoveryHint(): ReactElement | null {
  const {t} = useTranslation('health');
  const score = useRecoveryScore();
  if (score === null || getRecoveryLevel(score) !== 'low') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={HeartPulse}
      title={t('recoveryHint.title', {score})}
      message={t('recoveryHint.message')}
    />
  );
}
