import { SelectInput } from 'react-admin';
import type { Schemas } from '../../../../src/api/types';
import { PathErrors, useFormValue } from '../../forms/inputs';
import { localizeText, t } from '../../i18n';
import type { FieldInput } from './serviceDefinition';

type Condition = Schemas['FieldCondition'];

function formatCondition(condition?: Condition | null): string {
  return condition?.field
    ? JSON.stringify({ field: condition.field, equals: condition.equals })
    : '';
}

function parseCondition(choiceId: string): Condition | null {
  return choiceId ? (JSON.parse(choiceId) as Condition) : null;
}

function listAnswers({ type, options = [] }: FieldInput) {
  if (type === 'switch') {
    return [
      { value: true, text: t('services.switch_on') },
      { value: false, text: t('services.switch_off') },
    ];
  }
  return type === 'select'
    ? options.map(({ value, label }) => ({ value, text: localizeText(label) }))
    : [];
}

interface ConditionInputProps {
  source: string;
  fieldsPath: string;
  /** Only the fields before this index can control the field. */
  index: number;
}

/** Offers each answer of each earlier select or switch field as one choice. */
export function ConditionInput({ source, fieldsPath, index }: ConditionInputProps) {
  const fields = useFormValue<FieldInput[]>(fieldsPath) ?? [];
  const currentId = formatCondition(fields[index]?.visible_when);
  const choices = fields.slice(0, index).flatMap(field =>
    listAnswers(field).map(({ value, text }) => ({
      id: formatCondition({ field: field.name, equals: value }),
      name: `${localizeText(field.label)}: ${text}`,
    })),
  );
  if (currentId && !choices.some(({ id }) => id === currentId)) {
    choices.push({ id: currentId, name: t('services.broken_condition') });
  }
  return (
    choices.length > 0 && (
      <>
        <SelectInput
          margin="none"
          source={source}
          label={t('services.condition')}
          choices={choices}
          translateChoice={false}
          emptyText={t('services.always')}
          format={formatCondition}
          parse={parseCondition}
        />
        <PathErrors paths={[`${source}.field`, `${source}.equals`]} />
      </>
    )
  );
}
