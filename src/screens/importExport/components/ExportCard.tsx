import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Archive, ArchiveRestore, FileText} from '../../../components/icons';
import {InsetRow} from '../../../components/InsetRow';
import {Text} from '../../../components/Text';
import {IconTile} from './IconTile';

export interface ExportCardProps {
  onExportCsv(): void;
  onExportBackup(): void;
  onPickBackup(): void;
}

export function ExportCard({
  onExportCsv,
  onExportBackup,
  onPickBackup,
}: ExportCardProps): ReactElement {
  const {t} = useTranslation('importExport');
  const actions = [
    {name: 'csv', icon: FileText, onPress: onExportCsv},
    {name: 'backup', icon: Archive, onPress: onExportBackup},
    {name: 'restore', icon: ArchiveRestore, onPress: onPickBackup},
  ] as const;

  return (
    <Card title={t('export.title')} className="gap-[7px]">
      {actions.map(({name, icon, onPress}) => (
        <InsetRow
          key={name}
          title={t(`export.${name}`)}
          subtitle={t(`export.${name}Hint`)}
          leading={<IconTile icon={icon} />}
          hasChevron
          onPress={onPress}
        />
      ))}
      <Text variant="secondary" className="pt-1">
        {t('export.notIncluded')}
      </Text>
    </Card>
  );
}
