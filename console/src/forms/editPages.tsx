import {Alert, Link} from '@mui/material';
import {useState, type ComponentType, type ReactElement} from 'react';
import {
  Create,
  Edit,
  useNotify,
  HttpError,
  type ResourceProps,
} from 'react-admin';

const OVERTAKEN = 409;

function EditPage({children}: {children: ReactElement}): ReactElement {
  const notify = useNotify();
  const [overtaken, setOvertaken] = useState(false);
  const onError = (error: Error): void => {
    setOvertaken(error instanceof HttpError && error.status === OVERTAKEN);
    notify(`저장하지 못했어요. ${error.message}`, {type: 'error'});
  };
  return (
    <Edit mutationMode="pessimistic" mutationOptions={{onError}}>
      {children}
      {overtaken && (
        <Alert severity="warning" ref={alert => alert?.scrollIntoView()}>
          입력한 내용은 이 화면에 그대로 있어요.{' '}
          <Link href={window.location.href} target="_blank">
            최신 내용을 새 창에서 열어
          </Link>{' '}
          필요한 부분을 옮겨 주세요.
        </Alert>
      )}
    </Edit>
  );
}

/** Both pages wait for the server's answer, so a refused save loses nothing. */
export const editPages = (
  Form: ComponentType,
): Pick<ResourceProps, 'create' | 'edit'> => ({
  create: (
    <Create redirect="list">
      <Form />
    </Create>
  ),
  edit: (
    <EditPage>
      <Form />
    </EditPage>
  ),
});
