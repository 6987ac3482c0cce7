import { Stack, Typography } from '@mui/material';
import {
  BooleanInput,
  CheckboxGroupInput,
  PasswordInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { Badge } from '../components/Badge';
import { Columns, Row, Section } from '../components/Page';
import { RecordList, SelectFilter } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { localizeText, t, toChoices } from '../i18n';
import { ROLE_HINTS, ROLE_LABELS } from '../i18n/enumLabels';

type Account = Schemas['StaffAccount'];

const COLUMNS: Column<Account>[] = [
  { label: t('field.email'), isWide: true, render: account => account.email },
  {
    label: t('accounts.roles'),
    isWide: true,
    render: ({ roles }) => (
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 0.5 }}>
        {roles.map(role => (
          <Badge
            key={role}
            tone={role === 'internal_affairs' ? 'violet' : 'primary'}
            label={localizeText(ROLE_LABELS[role])}
          />
        ))}
      </Stack>
    ),
  },
  {
    label: t('field.status'),
    render: ({ disabled }) => (
      <Badge
        tone={disabled ? 'neutral' : 'success'}
        label={t(disabled ? 'accounts.disabled' : 'accounts.enabled')}
      />
    ),
  },
];

function AccountList() {
  return (
    <RecordList
      columns={COLUMNS}
      filters={
        <SelectFilter source="role" label={t('accounts.role')} choices={toChoices(ROLE_LABELS)} />
      }
    />
  );
}

function renderRole({ id }: { id: Schemas['Role'] }) {
  return (
    <Stack component="span" sx={{ py: 0.75 }}>
      {localizeText(ROLE_LABELS[id])}
      <Typography variant="caption" color="textSecondary">
        {localizeText(ROLE_HINTS[id])}
      </Typography>
    </Stack>
  );
}

function AccountInputs() {
  const isNew = !useRecordContext();
  return (
    <Columns>
      <Section title={t('accounts.credentials')}>
        <Row>
          <TextInput
            source="email"
            type="email"
            label={t('field.email')}
            autoComplete="off"
            isRequired
          />
          <PasswordInput
            source="password"
            label={t(isNew ? 'field.password' : 'accounts.new_password')}
            helperText={t(isNew ? 'accounts.password_hint' : 'accounts.new_password_hint')}
            autoComplete="new-password"
            isRequired={isNew}
          />
        </Row>
        {!isNew && (
          <BooleanInput
            source="disabled"
            label={t('accounts.disable')}
            helperText={t('accounts.disable_hint')}
          />
        )}
      </Section>
      <Section title={t('accounts.roles')}>
        <CheckboxGroupInput
          source="roles"
          label={false}
          row={false}
          choices={toChoices(ROLE_LABELS)}
          optionText={renderRole}
        />
      </Section>
    </Columns>
  );
}

export const accountPages = {
  list: AccountList,
  ...createEditorPages<Account>({
    Inputs: AccountInputs,
    createTitle: t('accounts.create'),
    getTitle: account => account.email,
    canDelete: false,
  }),
};
