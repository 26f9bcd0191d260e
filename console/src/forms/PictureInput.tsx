import {Box, Button, FormHelperText, Stack} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {IMAGE_REFUSAL, IMAGE_TYPES, MAX_IMAGE_BYTES} from '@sba/core';
import {useRef, type ReactElement} from 'react';
import {useInput} from 'react-admin';
import {request} from '../request';

async function upload(file: File): Promise<string> {
  if (file.size > MAX_IMAGE_BYTES) {
    throw new Error(IMAGE_REFUSAL.size);
  }
  return (await request<{url: string}>('POST', 'images', file)).url;
}

interface Props {
  source: string;
  label: string;
  hint: string;
  optional?: boolean;
}

/** Uploads a file as soon as it is picked; the form holds only its address. */
export function PictureInput({
  source,
  label,
  hint,
  optional,
}: Props): ReactElement {
  const {field, fieldState} = useInput({source});
  const picker = useRef<HTMLInputElement>(null);
  const {mutate, error, isPending} = useMutation({
    mutationFn: upload,
    onSuccess: url => field.onChange(url),
  });
  const problem = error?.message ?? fieldState.error?.message;
  return (
    <Box sx={{my: 1}}>
      <Stack
        direction="row"
        sx={{alignItems: 'center', flexWrap: 'wrap', gap: 2}}>
        {field.value && (
          <Box
            component="img"
            src={field.value}
            alt={label}
            sx={{maxHeight: 96, maxWidth: 320, borderRadius: 1}}
          />
        )}
        <Button
          variant="outlined"
          loading={isPending}
          onClick={() => picker.current?.click()}>
          {label} {field.value ? '바꾸기' : '올리기'}
        </Button>
        {optional && field.value && (
          <Button onClick={() => field.onChange('')}>{label} 빼기</Button>
        )}
      </Stack>
      <input
        ref={picker}
        type="file"
        hidden
        accept={IMAGE_TYPES.join()}
        onChange={({target}) => {
          const file = target.files?.[0];
          if (file) {
            mutate(file);
          }
          // So that the same file can be picked again after a failure.
          target.value = '';
        }}
      />
      <FormHelperText error={Boolean(problem)}>
        {problem ?? `${hint} PNG, JPEG, WebP로 2MB까지 올릴 수 있어요.`}
      </FormHelperText>
    </Box>
  );
}
