import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkViolation } from '../../api/checks';
import { Card } from '../../components/Card';
import { CheckForm } from '../../components/CheckForm';
import { TextField } from '../../components/form/TextField';
import { useCheck } from '../../hooks/useCheck';
import type { StackScreenProps } from '../../navigation/types';
import {
  toIdentifier,
  validatePlate,
  validateViolationNumber,
  VIOLATION_NUMBER_LIMITS,
} from '../../utils/checkValidation';

export function ViolationCheckScreen({ navigation, route }: StackScreenProps<'ViolationCheck'>) {
  const { t } = useTranslation();
  const form = useForm({ mode: 'onTouched', defaultValues: { number: '', plate: '' } });
  const check = useCheck(
    form,
    (apiClient, { number, plate }) =>
      checkViolation(apiClient, { ref: toIdentifier(number), plate: toIdentifier(plate) }),
    violation => navigation.navigate('ViolationResult', { violation }),
  );

  // The plate stays, since another notice is usually for the same vehicle.
  useEffect(() => form.resetField('number'), [form, route.params?.clearedAt]);

  return (
    <CheckForm
      title={t('checks.violationTitle')}
      heading={t('checks.violationHeading')}
      explanation={t('checks.violationExplanation')}
      notFound={{ title: t('checks.violationNotFound') }}
      check={check}
    >
      <Card>
        <TextField
          control={form.control}
          name="number"
          type="identifier"
          label={t('checks.violationNumber')}
          hint={t('checks.violationNumberHint', VIOLATION_NUMBER_LIMITS)}
          validate={validateViolationNumber}
          returnKey={{ type: 'next', onPress: () => form.setFocus('plate') }}
        />
        <TextField
          control={form.control}
          name="plate"
          type="plate"
          label={t('checks.plate')}
          hint={t('checks.plateHint')}
          validate={validatePlate}
          returnKey={{ type: 'search', onPress: check.submit }}
        />
      </Card>
    </CheckForm>
  );
}
