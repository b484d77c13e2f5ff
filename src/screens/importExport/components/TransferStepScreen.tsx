import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Screen} from '../../../components/Screen';
import {ScreenBodyScheduler} from '../../../components/ScreenBody';

interface StepScreenProps {
  title: string;
  /** Called for the back button and for the system's back action, which stays on the route. */
  onBack(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function TransferStepScreen(props: StepScreenProps): ReactElement {
  usePreventRemove(true, props.onBack);
  return (
    <ScreenBodyScheduler>
      <Screen {...props} />
    </ScreenBodyScheduler>
  );
}
