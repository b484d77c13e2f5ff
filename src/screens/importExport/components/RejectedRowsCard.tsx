import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {RejectedRow} from '../../../domain/import/parsedExport';
import {PagedRows} from './PagedRows';

export function RejectedRowsCard({rows}: {rows: readonly RejectedRow[]}): ReactElement | null {
  const {t} = useTranslation('importExport');
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={t('rejected.title', {count: rows.length})} className="gap-2.5">
      <PagedRows
        items={rows}
        initialCount={3}
        renderRow={({lineNumber, code, value}) => (
          <View key={lineNumber} accessible className="flex-row items-start gap-2">
            <Tag tone="warning" label={t('rejected.line', {lineNumber})} />
            <Text variant="bodySmall" color="textSecondary" className="flex-1">
              {t(`rejected.reasons.${code}`, {value})}
            </Text>
          </View>
        )}
      />
    </Card>
  );
}
