import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EnrollSheet} from '../../../components/programs/EnrollSheet';
import type {ProgramOptions} from '../../../models/coach';
import type {ProgramWithPlan} from '../../../models/program';

interface AcceptProgramButtonProps {
  program: ProgramWithPlan;
  options: ProgramOptions;
  onEnrolled(): void;
}

export function AcceptProgramButton({
  program,
  options,
  onEnrolled,
}: AcceptProgramButtonProps): ReactElement {
  const {t} = useTranslation('coach');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('generate.accept')} className="grow" onPress={() => setIsOpen(true)} />
      <EnrollSheet
        isOpen={isOpen}
        program={program}
        availableDays={options.availableDays}
        onClose={() => setIsOpen(false)}
        onEnrolled={onEnrolled}
      />
    </>
  );
}
