import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {useHealthNextStep} from '../../../hooks/health/useHealthNextStep';

/** The link from an empty health chart to the permission dialog or the system's settings. */
export function HealthSettingsButton(): ReactElement | null {
  const {action} = useHealthNextStep();
  return action ? <Button {...action} variant="neutral" size="small" /> : null;
}
