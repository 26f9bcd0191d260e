import type {ReactElement} from 'react';
import {BooleanInput} from 'react-admin';

export const PublishedInput = (): ReactElement => (
  <BooleanInput
    source="published"
    label="앱에 게시"
    helperText="끄고 저장하면 앱에서 내려가요."
    sx={{mt: 2}}
  />
);
