import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { validateContactName, validateContactPhone } from '../../../reports/reportValidation';
import { validateEmail } from '../../../utils/validation';
import type { ReportFieldsProps } from './fieldProps';

const DEPENDENT_FIELDS = ['contactName', 'contactPhone'] as const;

export function ContactCard({ form }: ReportFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus, getFieldState, trigger } = form;
  const isRequired = useWatch({ control, name: 'subkind' }) === 'complaint';
  const hasEmail = useWatch({ control, name: 'contactEmail', compute: (email: string) => !!email });

  // Choosing praise or typing an email resolves the error of another field.
  useEffect(() => {
    DEPENDENT_FIELDS.filter(name => getFieldState(name).invalid).forEach(
      name => void trigger(name),
    );
  }, [getFieldState, trigger, isRequired, hasEmail]);

  return (
    <Card>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {t(isRequired ? 'reportForm.contactRequired' : 'reportForm.contactOptional')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(isRequired ? 'reportForm.contactRequiredHint' : 'reportForm.contactOptionalHint')}
        </AppText>
      </View>
      <TextField
        control={control}
        name="contactName"
        type="name"
        label={t('reportForm.contactName')}
        validate={validateContactName}
        returnKey={{ type: 'next', onPress: () => setFocus('contactPhone') }}
      />
      <TextField
        control={control}
        name="contactPhone"
        type="phone"
        label={t('reportForm.contactPhone')}
        validate={validateContactPhone}
        returnKey={{ type: 'next', onPress: () => setFocus('contactEmail') }}
      />
      <TextField
        control={control}
        name="contactEmail"
        type="email"
        label={t('reportForm.contactEmail')}
        validate={validateEmail}
      />
    </Card>
  );
}
