import { Box, FormControlLabel, Radio, RadioGroup, Stack, Typography } from '@mui/material';
import { TextInput, useInput, useRecordContext } from 'react-admin';
import type { Schemas } from '../../../../src/api/types';
import { Columns, Section } from '../../components/Page';
import { AdvancedInputs } from '../../forms/AdvancedInputs';
import { AppearanceInputs } from '../../forms/AppearanceInputs';
import {
  EnumInput,
  LocalizedInput,
  PathErrors,
  RecordSelectInput,
  SortInput,
  useFormValue,
} from '../../forms/inputs';
import { localizeText, t } from '../../i18n';
import {
  LAYOUT_LABELS,
  SERVICE_KIND_HINTS,
  SERVICE_KIND_LABELS,
  SERVICE_STATUS_LABELS,
} from '../../i18n/serviceLabels';
import { colors } from '../../theme';
import { CONFIG_INPUTS } from './configInputs';
import { ServicePreview } from './ServicePreview';

type ServiceKind = Schemas['ServiceKind'];

function KindInput() {
  const { field } = useInput({ source: 'kind' });
  return (
    <RadioGroup
      aria-label={t('field.kind')}
      value={field.value as string}
      onChange={(_event, kind) => field.onChange(kind)}
      sx={{ display: 'grid', gap: 1, gridTemplateColumns: 'repeat(auto-fit, minmax(230px, 1fr))' }}
    >
      {(Object.keys(SERVICE_KIND_LABELS) as ServiceKind[]).map(kind => (
        <FormControlLabel
          key={kind}
          value={kind}
          control={<Radio size="small" />}
          sx={{
            m: 0,
            p: 1,
            pl: 0.5,
            border: 1,
            borderColor: 'divider',
            borderRadius: 1.5,
            '&:has(:checked)': { borderColor: 'primary.main', bgcolor: colors.primaryTint },
          }}
          label={
            <Stack component="span" sx={{ fontWeight: 500 }}>
              {localizeText(SERVICE_KIND_LABELS[kind])}
              <Typography variant="caption" color="textSecondary">
                {localizeText(SERVICE_KIND_HINTS[kind])}
              </Typography>
            </Stack>
          }
        />
      ))}
    </RadioGroup>
  );
}

export function ServiceInputs() {
  const isNew = !useRecordContext();
  const kind = useFormValue<ServiceKind>('kind') ?? 'form';
  const isPaused = useFormValue<string>('status') === 'paused';
  const ConfigInputs = CONFIG_INPUTS[kind];
  return (
    <Columns
      aside={
        <Section title={t('editor.appearance')}>
          <ServicePreview />
          <EnumInput source="layout" label={t('services.layout')} labels={LAYOUT_LABELS} />
          <AppearanceInputs />
          <SortInput />
        </Section>
      }
    >
      {isNew && (
        <Section title={t('services.kind')} hint={t('services.kind_hint')}>
          <KindInput />
        </Section>
      )}
      <Section title={t('services.basics')} hint={t('editor.languages_hint')}>
        <LocalizedInput source="title" label={t('field.name')} isRequired />
        <LocalizedInput source="description" label={t('field.description')} />
        <RecordSelectInput<Schemas['StaffServiceGroup']>
          source="group_id"
          label={t('services.group')}
          reference="service-groups"
          getText={group => group.title}
          isRequired
        />
      </Section>
      <Section
        title={localizeText(SERVICE_KIND_LABELS[kind])}
        hint={localizeText(SERVICE_KIND_HINTS[kind])}
      >
        <ConfigInputs />
        <PathErrors paths={['config']} />
      </Section>
      <Section title={t('services.availability')} hint={t('services.availability_hint')}>
        <Box sx={{ maxWidth: 320 }}>
          <EnumInput source="status" label={t('field.status')} labels={SERVICE_STATUS_LABELS} />
        </Box>
        {isPaused && (
          <LocalizedInput source="status_message" label={t('services.status_message')} />
        )}
        <AdvancedInputs paths={['id', 'min_app_version']}>
          {isNew && (
            <TextInput source="id" label={t('services.id')} helperText={t('services.id_hint')} />
          )}
          <TextInput
            source="min_app_version"
            label={t('services.min_app_version')}
            helperText={t('services.min_app_version_hint')}
          />
        </AdvancedInputs>
      </Section>
    </Columns>
  );
}
