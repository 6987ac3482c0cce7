import { Box, FormLabel, Radio, RadioGroup } from '@mui/material';
import { useId } from 'react';
import { useInput } from 'react-admin';
import { toTone } from '../../../src/theme/colors';
import { Icon, type IconName } from '../components/Icon';
import { localizeText, t } from '../i18n';
import { COLOR_LABELS } from '../i18n/enumLabels';
import { colors } from '../theme';
import { PathErrors, useFormValue } from './inputs';

// prettier-ignore
const SUGGESTED_ICONS: IconName[] = [
  'apps', 'search', 'document-text', 'create', 'id-card', 'card', 'cash', 'car', 'speedometer',
  'trail-sign', 'airplane', 'shield', 'shield-half', 'warning', 'alert-circle', 'eye-off', 'flame',
  'medkit', 'umbrella', 'call', 'chatbubbles', 'mail', 'megaphone', 'newspaper', 'notifications',
  'information-circle', 'help-circle', 'people', 'briefcase', 'business', 'location', 'globe',
  'calendar', 'time', 'videocam', 'key',
];

interface SwatchInputProps {
  source: string;
  label: string;
  swatches: { value: string; label: string; icon: string; color?: string }[];
  /** Shows each swatch in its color; otherwise only the chosen one has it. */
  isTinted?: boolean;
}

function SwatchInput({ source, label, swatches, isTinted }: SwatchInputProps) {
  const { field } = useInput({ source });
  const labelId = useId();

  function renderSwatch(icon: string, color: string, isChecked: boolean) {
    const tone = toTone(isChecked || isTinted ? color : 'neutral');
    return (
      <Box
        component="span"
        sx={{
          display: 'grid',
          placeItems: 'center',
          width: 36,
          height: 36,
          borderRadius: '50%',
          color: isChecked ? colors.onPrimary : colors[tone],
          bgcolor: colors[isChecked ? tone : (`${tone}Tint` as const)],
        }}
      >
        <Icon name={icon} size={18} />
      </Box>
    );
  }

  return (
    <Box sx={{ mb: 2 }}>
      <FormLabel id={labelId} component="p" sx={{ m: 0, mb: 0.5, fontSize: 13 }}>
        {label}
      </FormLabel>
      <RadioGroup
        row
        aria-labelledby={labelId}
        value={field.value as string}
        onChange={(_event, value) => field.onChange(value)}
      >
        {swatches.map(({ value, label: name, icon, color = 'primary' }) => (
          <Radio
            key={value}
            value={value}
            icon={renderSwatch(icon, color, false)}
            checkedIcon={renderSwatch(icon, color, true)}
            slotProps={{ input: { 'aria-label': name } }}
            sx={{ p: '3px' }}
          />
        ))}
      </RadioGroup>
      <PathErrors paths={[source]} />
    </Box>
  );
}

/** Picks the `color` and `icon` with which the app draws a record. */
export function AppearanceInputs() {
  const icon = useFormValue<string>('icon') ?? 'apps';
  const color = useFormValue<string>('color');
  const icons = [...new Set([...SUGGESTED_ICONS, icon])];
  return (
    <>
      <SwatchInput
        isTinted
        source="color"
        label={t('field.color')}
        swatches={Object.entries(COLOR_LABELS).map(([value, name]) => ({
          value,
          label: localizeText(name),
          icon,
          color: value,
        }))}
      />
      <SwatchInput
        source="icon"
        label={t('field.icon')}
        swatches={icons.map(value => ({ value, label: value, icon: value, color }))}
      />
    </>
  );
}
