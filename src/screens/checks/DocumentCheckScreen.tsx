import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkDocument } from '../../api/checks';
import type { Schemas } from '../../api/types';
import { CheckForm } from '../../components/CheckForm';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { useCheck } from '../../hooks/useCheck';
import type { StackScreenProps } from '../../navigation/types';
import {
  DOCUMENT_NUMBER_LIMITS,
  resemblesPersonalNumber,
  toIdentifier,
  validateDocumentNumber,
} from '../../utils/checkValidation';

const DOCUMENT_TYPES = [
  { value: 'id_card', icon: 'id-card' },
  { value: 'passport', icon: 'globe' },
  { value: 'driving_licence', icon: 'car' },
  { value: 'vehicle_registration', icon: 'document-text' },
] as const;

export function DocumentCheckScreen({ navigation, route }: StackScreenProps<'DocumentCheck'>) {
  const { t } = useTranslation();
  const form = useForm<Schemas['DocumentCheckRequest']>({
    mode: 'onTouched',
    defaultValues: { doc_type: 'id_card', doc_number: '' },
  });
  const check = useCheck(
    form,
    (apiClient, values) =>
      checkDocument(apiClient, { ...values, doc_number: toIdentifier(values.doc_number) }),
    result => navigation.navigate('DocumentResult', { result }),
  );
  const isPersonalNumber = useWatch({
    control: form.control,
    name: 'doc_number',
    compute: resemblesPersonalNumber,
  });

  useEffect(() => form.resetField('doc_number'), [form, route.params?.clearedAt]);

  return (
    <CheckForm
      title={t('checks.documentTitle')}
      heading={t('checks.documentHeading')}
      explanation={t('checks.documentExplanation')}
      check={check}
    >
      <ChoiceField
        control={form.control}
        name="doc_type"
        label={t('checks.documentType')}
        options={DOCUMENT_TYPES.map(type => ({ ...type, label: t(`checks.${type.value}`) }))}
      />
      <TextField
        control={form.control}
        name="doc_number"
        type="identifier"
        label={t('checks.documentNumber')}
        hint={
          isPersonalNumber
            ? t('checks.personalNumberHint')
            : t('checks.documentNumberHint', DOCUMENT_NUMBER_LIMITS)
        }
        validate={validateDocumentNumber}
        returnKey={{ type: 'search', onPress: check.submit }}
      />
    </CheckForm>
  );
}
