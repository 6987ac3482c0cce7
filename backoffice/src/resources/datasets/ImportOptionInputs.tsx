import {
  FormControlLabel,
  MenuItem,
  Radio,
  RadioGroup,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { IMPORT_ENCODINGS, IMPORT_MODES, type ImportOptions } from '../../api/imports';
import { FileButton } from '../../components/FileButton';
import { t } from '../../i18n';

interface ImportOptionInputsProps {
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function ImportOptionInputs({ options, onChange }: ImportOptionInputsProps) {
  return (
    <>
      <Stack
        direction="row"
        sx={{
          flexWrap: 'wrap',
          alignItems: 'center',
          gap: 2,
          p: 2,
          borderRadius: 1.5,
          bgcolor: 'background.default',
        }}
      >
        <FileButton accept=".csv,.tsv,.txt" onSelect={file => onChange({ file })}>
          {t('datasets.choose_file')}
        </FileButton>
        <Typography sx={{ flex: 1, overflowWrap: 'anywhere' }}>{options.file?.name}</Typography>
        <TextField
          select
          label={t('datasets.encoding')}
          value={options.encoding}
          onChange={event => onChange({ encoding: event.target.value })}
          sx={{ width: 270 }}
        >
          {IMPORT_ENCODINGS.map(encoding => (
            <MenuItem key={encoding} value={encoding}>
              {t(`datasets.encoding_${encoding}`)}
            </MenuItem>
          ))}
        </TextField>
      </Stack>
      <RadioGroup
        aria-label={t('datasets.mode')}
        value={options.mode}
        onChange={(_event, mode) => onChange({ mode })}
      >
        {IMPORT_MODES.map(mode => (
          <FormControlLabel
            key={mode}
            value={mode}
            control={<Radio size="small" />}
            label={t(`datasets.mode_${mode}`)}
          />
        ))}
      </RadioGroup>
    </>
  );
}
