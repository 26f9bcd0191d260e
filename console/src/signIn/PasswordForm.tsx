import {Button, Stack, TextField} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';

interface Props {
  onSubmit: (password: string) => Promise<unknown>;
}

export function PasswordForm({onSubmit}: Props): ReactElement {
  const [password, setPassword] = useState('');
  const {mutate, error, isPending} = useMutation({mutationFn: onSubmit});
  return (
    <Stack
      component="form"
      spacing={2}
      onSubmit={event => {
        event.preventDefault();
        mutate(password);
      }}>
      <TextField
        id="password"
        label="비밀번호"
        type="password"
        autoComplete="current-password"
        autoFocus
        value={password}
        onChange={event => setPassword(event.target.value)}
        error={error !== null}
        helperText={error?.message}
      />
      <Button
        type="submit"
        variant="contained"
        size="large"
        disabled={isPending || !password}>
        로그인
      </Button>
    </Stack>
  );
}
