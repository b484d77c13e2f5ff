import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';

const PAGE_SIZE = 25;

interface PagedRowsProps<T> {
  items: readonly T[];
  initialCount: number;
  /** Must return a keyed element. */
  renderRow(item: T): ReactElement;
}

/** Mounts the first rows of a list that can have thousands, and more on request. */
export function PagedRows<T>({items, initialCount, renderRow}: PagedRowsProps<T>): ReactElement {
  const {t} = useTranslation('importExport');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <View className="gap-[7px]">
      {items.slice(0, visibleCount).map(renderRow)}
      {nextCount > 0 && (
        <Button
          label={t('showMore', {count: nextCount})}
          variant="tinted"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </View>
  );
}
