import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useLinks } from '../../hooks/useLinks';
import { useDevice } from '../../hooks/useRuntime';
import type { KindConfig } from '../../registry/kinds';
import { buildSmsMessage, validateSmsParameter } from '../../registry/smsMessage';
import { buildSmsUrl } from '../../utils/links';
import { SmsPreview } from './SmsPreview';

export function SmsForm({ config }: { config: KindConfig<'sms'> }) {
  const { t } = useTranslation();
  const { platform } = useDevice();
  const { openOrOfferCopy } = useLinks();
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { parameter: '' },
  });
  const parameter = useWatch({ control, name: 'parameter' });
  const message = buildSmsMessage(parameter, config);

  function openComposer() {
    Keyboard.dismiss();
    openOrOfferCopy([buildSmsUrl(platform, config.short_number, message)], {
      title: t('services.cannotSendSms'),
      explanation: t('services.cannotSendSmsHint'),
      values: [
        { text: message, copyLabel: t('services.copyMessage') },
        { text: config.short_number, copyLabel: t('common.copyNumber') },
      ],
    });
  }
  const submitForm = () => void handleSubmit(openComposer)();

  return (
    <>
      {!!config.param_hint && (
        <TextField
          control={control}
          name="parameter"
          type="identifier"
          label={config.param_hint}
          validate={input => validateSmsParameter(input, config)}
          returnKey={{ type: 'send', onPress: submitForm }}
        />
      )}
      <SmsPreview message={message} shortNumber={config.short_number} />
      {!!config.note_text && (
        <AppText variant="caption" color="textSecondary">
          {config.note_text}
        </AppText>
      )}
      <Button
        icon="send"
        label={t('services.smsSend')}
        isDisabled={!!config.param_hint && parameter.trim() === ''}
        onPress={submitForm}
      />
    </>
  );
}
