import {
  Dialog,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import {useEffect, useState, type ReactElement} from 'react';
import {sessionEvents} from '../request';
import {signIn} from './authProvider';
import {PasswordForm} from './PasswordForm';

/** Asks for the password over the open form, so that nothing typed is lost. */
export function SignInAgain(): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  useEffect(() => {
    const show = (): void => setOpen(true);
    sessionEvents.addEventListener('signedOut', show);
    return () => sessionEvents.removeEventListener('signedOut', show);
  }, []);
  return (
    <Dialog open={open} onClose={close} maxWidth="xs">
      <DialogTitle>로그인이 끝났어요</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{mb: 2}}>
          입력한 내용은 그대로 있어요. 로그인한 뒤 다시 저장해 주세요.
        </DialogContentText>
        <PasswordForm onSubmit={password => signIn(password).then(close)} />
      </DialogContent>
    </Dialog>
  );
}
