import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Scale} from '../../../components/icons';
import {RadioRow} from '../../../components/RadioRow';
import type {ParsedExport} from '../../../domain/import/parsedExport';
import {findUnitExample} from '../../../domain/import/unitExample';
import {UNIT_SYSTEMS, type UnitSystem} from '../../../models/profile';
import {TransferStepScreen} from './TransferStepScreen';

interface UnitStepProps {
  /** Parsed with metric as the default unit system. */
  parsedExport: ParsedExport;
  onSelect(unitSystem: UnitSystem): void;
  onBack(): void;
}

/** Nothing is preselected, because a wrong answer would scale every weight by 2.2. */
export function UnitStep({parsedExport, onSelect, onBack}: UnitStepProps): ReactElement {
  const {t} = useTranslation(['importExport', 'common']);
  const [selection, setSelection] = useState<UnitSystem | null>(null);
  const example = findUnitExample(parsedExport.workouts);

  return (
    <TransferStepScreen
      title={t('preview.title')}
      onBack={onBack}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!selection}
          onPress={() => selection && onSelect(selection)}
        />
      }>
      <Card className="gap-3">
        <EmptyState
          icon={Scale}
          title={t('units.title')}
          message={t('units.message', {app: t(`sourceApps.${parsedExport.sourceApp}`)})}
        />
        <View role="radiogroup" aria-label={t('units.title')} className="gap-[7px]">
          {UNIT_SYSTEMS.map(unitSystem => (
            <RadioRow
              key={unitSystem}
              title={t(`units.${unitSystem}`)}
              subtitle={example && t(`units.example.${unitSystem}`, {...example})}
              isSelected={selection === unitSystem}
              onPress={() => setSelection(unitSystem)}
            />
          ))}
        </View>
      </Card>
    </TransferStepScreen>
  );
}
