import { Alert, Typography } from '@mui/material';
import type { ComponentType } from 'react';
import { TextInput } from 'react-admin';
import type { Schemas } from '../../../../src/api/types';
import { Row } from '../../components/Page';
import { AdvancedInputs } from '../../forms/AdvancedInputs';
import { EnumInput, LocalizedInput, useFormValue } from '../../forms/inputs';
import { AddItemButton, ListInput } from '../../forms/ListInput';
import { LocalizedRichTextInput } from '../../forms/LocalizedRichTextInput';
import { t } from '../../i18n';
import { CATEGORY_LABELS, NOTICE_KIND_LABELS, UNIT_TYPE_LABELS } from '../../i18n/enumLabels';
import { SCREEN_LABELS } from '../../i18n/serviceLabels';
import { FieldListInput } from './FieldListInput';
import { SCREEN_PARAMETERS } from './serviceDefinition';

const PARAMETER_LABELS = {
  category: CATEGORY_LABELS,
  kind: NOTICE_KIND_LABELS,
  type: UNIT_TYPE_LABELS,
};

function FormInputs() {
  return (
    <>
      <LocalizedInput source="config.intro_text" label={t('services.intro_text')} multiline />
      <FieldListInput isLookup={false} />
    </>
  );
}

function LookupInputs() {
  return (
    <>
      <Alert severity="info" role="note" sx={{ mb: 2 }}>
        {t('services.lookup_hint')}
      </Alert>
      <Typography variant="h3" sx={{ mb: 1 }}>
        {t('services.key_fields')}
      </Typography>
      <FieldListInput isLookup />
      <Typography variant="h3" sx={{ mt: 3, mb: 1 }}>
        {t('services.result_fields')}
      </Typography>
      <ListInput
        source="config.result_fields"
        itemLabel={t('services.result_field')}
        renderItem={path => (
          <>
            <LocalizedInput source={`${path}.label`} label={t('services.label')} isRequired />
            <TextInput
              source={`${path}.name`}
              label={t('services.column')}
              helperText={t('services.name_hint')}
              isRequired
            />
          </>
        )}
        renderAddButton={append => (
          <AddItemButton
            label={t('services.add_result_field')}
            onClick={() => append({ name: '', label: { sr: '' } })}
          />
        )}
      />
      <Typography variant="h3" sx={{ mt: 3, mb: 1.5 }}>
        {t('services.no_result')}
      </Typography>
      <LocalizedInput
        source="config.not_found_text"
        label={t('services.not_found_text')}
        multiline
      />
    </>
  );
}

function SmsInputs() {
  return (
    <>
      <Row>
        <TextInput source="config.keyword" label={t('services.keyword')} isRequired />
        <TextInput
          source="config.short_number"
          type="tel"
          label={t('services.short_number')}
          isRequired
        />
      </Row>
      <LocalizedInput
        source="config.param_hint"
        label={t('services.parameter')}
        hint={t('services.parameter_hint')}
      />
      <LocalizedInput
        source="config.note_text"
        label={t('services.note')}
        hint={t('services.note_hint')}
        multiline
      />
      <AdvancedInputs paths={['config.param_regex']}>
        <TextInput
          source="config.param_regex"
          label={t('services.pattern')}
          helperText={t('services.pattern_hint')}
        />
      </AdvancedInputs>
    </>
  );
}

function ScreenInputs() {
  const screen = useFormValue<Schemas['ScreenName']>('config.screen');
  const parameter = screen && SCREEN_PARAMETERS[screen];
  return (
    <Row>
      <EnumInput source="config.screen" label={t('services.screen')} labels={SCREEN_LABELS} />
      {parameter && (
        <EnumInput
          key={parameter}
          source={`config.params.${parameter}`}
          label={t('services.screen_parameter')}
          labels={PARAMETER_LABELS[parameter]}
          isRequired={false}
          emptyText={t('list.all')}
        />
      )}
    </Row>
  );
}

export const CONFIG_INPUTS: Record<Schemas['ServiceKind'], ComponentType> = {
  form: FormInputs,
  lookup: LookupInputs,
  sms: SmsInputs,
  screen: ScreenInputs,
  page: () => <LocalizedRichTextInput source="config.body_html" label={t('field.text')} />,
  link: () => (
    <TextInput
      source="config.url"
      type="url"
      label={t('field.url')}
      helperText={t('field.url_hint')}
      isRequired
    />
  ),
};
