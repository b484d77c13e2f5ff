import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useAuthActions} from '../../../hooks/useAuthActions';
import {showToast} from '../../../lib/toast';
import {StepScreen} from './StepScreen';

const STEP_NAMES = ['personal', 'goals', 'training'] as const;

interface SetupStepProps {
  name: (typeof STEP_NAMES)[number];
  onContinue(): void;
  children: ReactNode;
}

export function SetupStep({name, onContinue, children}: SetupStepProps): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const {signOut} = useAuthActions();
  const stepIndex = STEP_NAMES.indexOf(name);

  function leaveSetup(): void {
    signOut().catch(() => showToast({tone: 'error', message: t('errors.unknown')}));
  }

  return (
    <StepScreen
      title={t(`setup.${name}.title`)}
      message={t(`setup.${name}.message`)}
      leading={
        stepIndex === 0 ? (
          <Button label={t('setup.signOut')} variant="surface" size="pill" onPress={leaveSetup} />
        ) : undefined
      }
      trailing={
        <View className="items-end gap-1.5 pr-2.5">
          <Text variant="label">
            {t('setup.step', {stepNumber: stepIndex + 1, stepCount: STEP_NAMES.length})}
          </Text>
          <View className="flex-row gap-1">
            {STEP_NAMES.map((stepName, index) => (
              <View
                key={stepName}
                className={`h-1.5 w-7 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-surface'}`}
              />
            ))}
          </View>
        </View>
      }
      footer={<Button label={t('common:actions.continue')} onPress={onContinue} />}>
      {children}
    </StepScreen>
  );
}
