import {Alert, Card, CssBaseline, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useLogin} from 'react-admin';
import {readAccess} from './authProvider';
import {PasswordForm} from './PasswordForm';

export function SignInPage(): ReactElement {
  const login = useLogin();
  const {data: access} = useQuery({queryKey: ['access'], queryFn: readAccess});
  return (
    <Card component="main" sx={{maxWidth: 380, mx: 'auto', mt: '18vh', p: 4}}>
      <CssBaseline />
      <Typography component="h1" variant="h5" sx={{mb: 3, fontWeight: 700}}>
        편집 콘솔
      </Typography>
      {access === 'off' ? (
        <Alert severity="info">
          편집 콘솔이 꺼져 있어요. 서버에 EDITOR_PASSWORD를 설정하고 다시
          시작하면 켜져요.
        </Alert>
      ) : (
        <PasswordForm onSubmit={password => login(password)} />
      )}
    </Card>
  );
}
