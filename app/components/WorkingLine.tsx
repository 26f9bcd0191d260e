import {memo, type ReactElement} from 'react';
import {AppText} from './AppText';
import {FigureRow} from './FigureRow';

interface Props {
  label: string;
  value: string;
  /** How the value came about. */
  note?: string;
  testID?: string;
}

/** One step of a calculation. */
export const WorkingLine = memo(
  ({label, value, note, testID}: Props): ReactElement => (
    <FigureRow tone="amount" name={label} figure={value} testID={testID}>
      {note ? (
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      ) : null}
    </FigureRow>
  ),
);
