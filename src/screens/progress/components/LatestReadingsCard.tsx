import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {getLatestSample} from '../../../domain/health/samples';
import {useHealthConnection} from '../../../hooks/health/useHealthConnection';
import {useHealthFormatters} from '../../../hooks/health/useHealthFormatters';
import {useHealthSamples} from '../../../hooks/health/useHealthSamples';
import {useToday} from '../../../hooks/useToday';
import type {HealthProvider} from '../../../lib/health/healthStore';
import {STORE_KINDS, type StoreKind} from '../../../models/healthSample';

const PROVIDER_KINDS: Record<HealthProvider, readonly StoreKind[]> = {
  appleHealth: STORE_KINDS,
  healthConnect: ['weight', 'height'],
};

/** The newest imported value of each kind, or the reason why there is none. */
export function LatestReadingsCard(): ReactElement {
  const {t} = useTranslation('health');
  const {formatHealthValue} = useHealthFormatters();
  const {provider, readableKinds, ageYears} = useHealthConnection();
  const {data: samples = []} = useHealthSamples(useToday());
  const importedSamples = samples.filter(({source}) => source === 'healthStore');

  function formatReading(kind: StoreKind): string {
    if (!readableKinds.includes(kind)) {
      return t('connection.notAllowed');
    }
    const sample = getLatestSample(importedSamples, kind);
    return sample ? formatHealthValue(kind, sample.value) : t('connection.noReading');
  }

  return (
    <Card title={t('connection.readings')} className="gap-[7px]">
      {PROVIDER_KINDS[provider].map(kind => (
        <ReadingRow key={kind} label={t(`kinds.${kind}`)} value={formatReading(kind)} />
      ))}
      {provider === 'appleHealth' && (
        <ReadingRow label={t('kinds.age')} value={String(ageYears ?? t('connection.noReading'))} />
      )}
    </Card>
  );
}

function ReadingRow({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View
      accessible
      className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-row bg-surface-inset px-3.5 py-2">
      <Text>{label}</Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}
