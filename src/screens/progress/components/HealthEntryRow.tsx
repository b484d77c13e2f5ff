import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InsetRow} from '../../../components/InsetRow';
import type {HealthEntry} from '../../../domain/health/entries';
import {useHealthFormatters} from '../../../hooks/health/useHealthFormatters';
import {useFormatters} from '../../../hooks/useFormatters';

interface HealthEntryRowProps {
  entry: HealthEntry;
  providerName: string;
  onEdit(): void;
}

/** An imported entry is read-only: it is edited in the health store that it came from. */
export function HealthEntryRow({entry, providerName, onEdit}: HealthEntryRowProps): ReactElement {
  const {t} = useTranslation('health');
  const {formatDate} = useFormatters();
  const {formatHealthValue} = useHealthFormatters();
  const title = entry.samples.map(({kind, value}) => formatHealthValue(kind, value)).join(' · ');
  const date = formatDate(entry.date, 'withYear');
  return (
    <View className="pb-[7px]">
      {entry.source === 'manual' ? (
        <InsetRow title={title} subtitle={date} hasChevron onPress={onEdit} />
      ) : (
        <InsetRow title={title} subtitle={t('entries.imported', {date, provider: providerName})} />
      )}
    </View>
  );
}
