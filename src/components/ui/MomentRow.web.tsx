import type { ChangeEvent, ReactElement } from 'react';
// @ts-expect-error react-native-web ships no types.
import { unstable_createElement as createStyledElement } from 'react-native-web';
import { useFieldStyle } from './fieldStyle';
import { ListRow } from './ListRow';
import type { MomentRowProps } from './MomentRow';

/** A row that holds the browser's own date or time input. */
export function MomentRow({ mode, title, icon, testID, value, hasError, onChange }: MomentRowProps): ReactElement {
  const style = useFieldStyle(hasError);
  return (
    <ListRow title={title} icon={icon} tone='time'>
      {createStyledElement('input', {
        type: mode,
        value,
        testID,
        style: [style, { boxSizing: 'border-box', borderStyle: 'solid' }],
        'aria-label': title,
        'aria-invalid': hasError,
        onChange: (event: ChangeEvent<HTMLInputElement>) => onChange(event.target.value),
      })}
    </ListRow>
  );
}
