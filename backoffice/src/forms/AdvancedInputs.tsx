import { Box, Button } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { get, useFormState } from 'react-hook-form';
import { Icon } from '../components/Icon';
import { Row } from '../components/Page';
import { t } from '../i18n';

/** Rarely needed inputs, collapsed until asked for or until one of `paths` has an error. */
export function AdvancedInputs({ paths, children }: { paths: string[]; children: ReactNode }) {
  const { errors } = useFormState();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && paths.some(path => get(errors, path))) {
    setIsExpanded(true);
  }
  return (
    <Box sx={{ mb: 1 }}>
      <Button
        size="small"
        aria-expanded={isExpanded}
        endIcon={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {t('editor.advanced')}
      </Button>
      <Box hidden={!isExpanded} sx={{ mt: 1.5 }}>
        <Row>{children}</Row>
      </Box>
    </Box>
  );
}
