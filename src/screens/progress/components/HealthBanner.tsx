import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {HeartPulse} from '../../../components/icons';
import {useHealthNextStep} from '../../../hooks/health/useHealthNextStep';

/** Renders nothing while readings arrive, or if the user can do nothing about their absence. */
export function HealthBanner(): ReactElement | null {
  const {status, message, action} = useHealthNextStep();
  if (status === 'connected' || !action) {
    return null;
  }
  return status === 'failed' ? (
    <Banner tone="warning" message={message} action={action} />
  ) : (
    <Banner tone="surface" icon={HeartPulse} message={message} action={action} />
  );
}
