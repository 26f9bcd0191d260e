import {draftMessage} from '@sba/core';
import {useIsMutating} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {
  DeleteButton,
  SaveButton,
  SimpleForm,
  Toolbar,
  useRecordContext,
} from 'react-admin';
import {get, set, type FieldErrors, type Resolver} from 'react-hook-form';
import type {ZodType} from 'zod';

const checkWith =
  (schema: ZodType): Resolver =>
  values => {
    const {error} = schema.safeParse(values, {error: draftMessage});
    if (!error) {
      return {values, errors: {}};
    }
    const errors: FieldErrors = {};
    for (const {path, code, message} of error.issues) {
      // A whole list's error lies under `root`, beside those of its rows.
      const isList = Array.isArray(get(values, path.join('.')));
      const name = [...path, ...(isList ? ['root'] : [])].join('.');
      set(errors, name, get(errors, name) ?? {type: code, message});
    }
    return {values: {}, errors};
  };

function Actions(): ReactElement {
  const isStored = useRecordContext()?.id !== undefined;
  // A save during an upload would go out with the image that it replaces.
  const isBusy = useIsMutating() > 0;
  return (
    <Toolbar sx={{justifyContent: 'space-between'}}>
      <SaveButton alwaysEnable={!isBusy} disabled={isBusy} />
      {isStored && <DeleteButton mutationMode="pessimistic" />}
    </Toolbar>
  );
}

interface Props {
  schema: ZodType;
  /** What a new record starts with. */
  blank: object;
  children: ReactNode;
}

/** A form that is checked by the same rules as the server's. */
export function DraftForm({schema, blank, children}: Props): ReactElement {
  const isStored = useRecordContext()?.id !== undefined;
  return (
    <SimpleForm
      resolver={checkWith(schema)}
      defaultValues={isStored ? undefined : blank}
      warnWhenUnsavedChanges
      toolbar={<Actions />}
      sx={{maxWidth: 820}}>
      {children}
    </SimpleForm>
  );
}
