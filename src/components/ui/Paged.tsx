import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnfoldIcon } from '../../theme/icons';
import { ListRow } from './ListRow';
import { Rows } from './RowGroup';

type Props<T> = { items: readonly T[]; firstCount: number; rowOf: (item: T) => ReactElement };

const PAGE_SIZE = 30;

/** The first rows of a list that sits inside a scrolling page, and more of them on request. */
export function Paged<T>({ items, firstCount, rowOf }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(firstCount);
  return (
    <Rows>
      {items.slice(0, count).map(rowOf)}
      {items.length > count && (
        <ListRow
          title={t('general.showMore')}
          value={String(items.length - count)}
          endIcon={UnfoldIcon}
          onPress={() => setCount(count + PAGE_SIZE)}
        />
      )}
    </Rows>
  );
}
