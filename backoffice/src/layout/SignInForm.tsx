import { Alert, Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form, PasswordInput, required, TextInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { t } from '../i18n';

type Credentials = Schemas['Credentials'];

interface SignInFormProps {
  /** Fixes the account, when its session is being renewed. */
  email?: string;
  onSubmit: (credentials: Credentials) => Promise<unknown>;
}

export function SignInForm({ email, onSubmit }: SignInFormProps) {
  const { mutate, isPending, error } = useMutation({ mutationFn: onSubmit, gcTime: 0 });
  return (
    <Form
      noValidate
      disableInvalidFormNotification
      defaultValues={{ email }}
      onSubmit={(values: object) => mutate(values as Credentials)}
    >
      <TextInput
        source="email"
        type="email"
        size="medium"
        label={t('field.email')}
        autoComplete="username"
        autoFocus={!email}
        validate={required()}
        slotProps={{ htmlInput: { readOnly: Boolean(email) } }}
      />
      <PasswordInput
        source="password"
        size="medium"
        label={t('field.password')}
        autoComplete="current-password"
        autoFocus={Boolean(email)}
        validate={required()}
      />
      {error && (
        <Alert severity="error" sx={{ mb: 2 }}>
          {error.message}
        </Alert>
      )}
      <Button
        type="submit"
        variant="contained"
        size="large"
        fullWidth
        loading={isPending}
        sx={{ minHeight: 48 }}
      >
        {t('session.sign_in')}
      </Button>
    </Form>
  );
}
