import type {ReactElement} from 'react';
import {ProGate} from '../../components/ProGate';
import {PaywallView} from '../paywall/components/PaywallView';
import {ProgramGenerator} from './components/ProgramGenerator';

export function GenerateProgramScreen(): ReactElement {
  return (
    <ProGate fallback={<PaywallView placement="stack" />}>
      <ProgramGenerator />
    </ProGate>
  );
}
