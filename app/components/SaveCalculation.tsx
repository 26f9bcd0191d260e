import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Calculation} from '../models/CalcRecord';
import type {RecordFields} from '../models/calculatorForms';
import {newRecord, type LocalRecord} from '../models/LocalRecord';
import {useAppSelector} from '../redux/hooks';
import {calcRecords} from '../redux/slices/calcRecords';
import {useSave} from '../redux/useSave';
import {ActionButton} from './ActionButton';
import {Callout} from './Callout';
import {FormField} from './FormField';
import {LeaveGuard} from './LeaveGuard';
import {useNotify} from './Notices';

export interface SaveProps {
  /** The record that the screen was opened from. */
  recordId?: string;
  /** Absent while the form is not valid. */
  calculation?: Calculation;
  /** Stands in for an empty label. */
  defaultLabel?: string;
}

/** The end of a calculator's form: its label, and the ways to save it. */
export function SaveCalculation({
  recordId,
  calculation,
  defaultLabel = '',
}: SaveProps): ReactElement {
  const {t} = useTranslation('calculators');
  const save = useSave();
  const notify = useNotify();
  const {getValues, setValue, handleSubmit} = useFormContext<RecordFields>();
  const [editedId, setEditedId] = useState(recordId);
  const edited = useAppSelector(state =>
    state.calcRecords.items.find(item => item.id === editedId),
  );
  const fields = JSON.stringify(getValues());
  const [savedFields, setSavedFields] = useState(fields);
  const lastAdded = useRef<{fields: string; record: LocalRecord}>(undefined);
  const label = getValues('label').trim();

  // A label that the app made up names the inputs, so it must follow them.
  const madeUp = useRef(defaultLabel);
  useEffect(() => {
    if (defaultLabel && defaultLabel !== madeUp.current) {
      if (madeUp.current && getValues('label') === madeUp.current) {
        setValue('label', '');
      }
      madeUp.current = defaultLabel;
    }
  }, [defaultLabel, getValues, setValue]);

  async function put({id, createdAt}: LocalRecord): Promise<void> {
    if (!calculation) {
      return;
    }
    const change = calcRecords.actions.put({
      ...calculation,
      id,
      createdAt,
      updatedAt: new Date().toISOString(),
      label: label || defaultLabel,
    });
    if (await save(change)) {
      setSavedFields(fields);
      notify({message: t('record.saved')});
    }
  }

  function add(): Promise<void> {
    // A double tap, or another try after a failed write, makes no second record.
    if (lastAdded.current?.fields !== fields) {
      lastAdded.current = {fields, record: newRecord()};
    }
    const {record} = lastAdded.current;
    if (recordId) {
      setEditedId(record.id);
    }
    return put(record);
  }

  const ifValid = (action: () => Promise<void>) => (): void => {
    void handleSubmit(action, () => notify({message: t('record.fixFields')}))();
  };

  return (
    <>
      <FormField
        name="label"
        kind="text"
        icon="tag-outline"
        label={t('record.label')}
        hint={defaultLabel && t('record.labelHint', {label: defaultLabel})}
      />
      {recordId && !edited ? <Callout text={t('record.deleted')} /> : null}
      {edited && (
        <ActionButton
          label={t('record.update')}
          onPress={ifValid(() => {
            lastAdded.current = undefined;
            return put(edited);
          })}
        />
      )}
      <ActionButton
        kind={edited ? 'secondary' : 'primary'}
        label={t(edited ? 'record.copy' : 'record.save')}
        onPress={ifValid(add)}
      />
      {/* A quick sum with no name was never meant to be kept. */}
      <LeaveGuard active={fields !== savedFields && !!(recordId || label)} />
    </>
  );
}
