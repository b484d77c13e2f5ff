import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {HealthEntrySheet} from '../../components/health/HealthEntrySheet';
import {Lock, Moon, PersonStanding, Plus, Scale} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ENTRY_TYPES, listEntries, type EntryType} from '../../domain/health/entries';
import {useHealthConnection} from '../../hooks/health/useHealthConnection';
import {useHealthSamples} from '../../hooks/health/useHealthSamples';
import {useToday} from '../../hooks/useToday';
import {DeleteEntriesButton} from './components/DeleteEntriesButton';
import {HealthEntryRow} from './components/HealthEntryRow';
import {QueryStateCard} from './components/QueryStateCard';

const ENTRY_ICONS = {weight: Scale, height: PersonStanding, checkIn: Moon};

export function HealthEntriesScreen(): ReactElement {
  const {t} = useTranslation('health');
  const today = useToday();
  const {provider} = useHealthConnection();
  const samplesQuery = useHealthSamples();
  const [entryType, setEntryType] = useState<EntryType>('weight');
  const [editedDate, setEditedDate] = useState<string>();
  const entries = useMemo(
    () => listEntries(samplesQuery.data ?? [], entryType),
    [samplesQuery.data, entryType],
  );

  return (
    <Screen
      title={t('entries.title')}
      isScrollable={false}
      actions={<DeleteEntriesButton />}
      header={
        <SegmentedControl<EntryType>
          options={ENTRY_TYPES.map(value => ({value, label: t(`entries.filters.${value}`)}))}
          value={entryType}
          onChange={setEntryType}
          accessibilityLabel={t('entries.filterLabel')}
        />
      }
      footer={
        <Button
          label={t(`entries.add.${entryType}`)}
          icon={Plus}
          onPress={() => setEditedDate(today)}
        />
      }>
      <QueryStateCard query={samplesQuery} errorMessage={t('entries.readFailed')} />
      {samplesQuery.isSuccess && (
        <Card padding="compact" className="flex-1">
          <FlashList
            key={entryType}
            data={entries}
            keyExtractor={({id}) => id}
            maintainVisibleContentPosition={{disabled: true}}
            ListHeaderComponent={
              <Banner tone="accent" icon={Lock} message={t('deviceOnlyDetail')} />
            }
            ListHeaderComponentStyle={{marginBottom: entries.length > 0 ? 10 : 32}}
            ListEmptyComponent={
              <EmptyState
                icon={ENTRY_ICONS[entryType]}
                title={t(`entries.empty.${entryType}`)}
                message={t(`entries.emptyMessage.${entryType}`)}
              />
            }
            renderItem={({item}) => (
              <HealthEntryRow
                entry={item}
                providerName={t(`providers.${provider}`)}
                onEdit={() => setEditedDate(item.date)}
              />
            )}
          />
        </Card>
      )}
      <HealthEntrySheet
        entryType={editedDate ? entryType : null}
        date={editedDate}
        onClose={() => setEditedDate(undefined)}
      />
    </Screen>
  );
}
