import { BooleanInput, NumberInput, TextInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import type { Schemas } from '../../../../src/api/types';
import { Row } from '../../components/Page';
import { AdvancedInputs } from '../../forms/AdvancedInputs';
import { EnumInput, LocalizedInput, PathErrors, useFormValue } from '../../forms/inputs';
import { AddItemButton, ListInput } from '../../forms/ListInput';
import { t } from '../../i18n';
import { FIELD_TYPE_LABELS } from '../../i18n/serviceLabels';
import { ConditionInput } from './ConditionInput';
import { generateName, hasFormatRules, type FieldInput } from './serviceDefinition';

const FIELDS_PATH = 'config.fields';

// A switch cannot be part of a lookup's key.
const { switch: _switchLabel, ...LOOKUP_FIELD_TYPE_LABELS } = FIELD_TYPE_LABELS;

interface FieldProps {
  path: string;
  /** A lookup's names and option values must match its CSV file; a form's are generated. */
  isLookup: boolean;
}

function OptionListInput({ path, isLookup }: FieldProps) {
  const { getValues } = useFormContext();

  function createOption() {
    const usedValues = (getValues(path) as FieldInput['options'])?.map(({ value }) => value) ?? [];
    return { label: { sr: '' }, value: isLookup ? '' : generateName('option', usedValues) };
  }

  return (
    <ListInput
      source={path}
      isCompact
      itemLabel={t('services.option')}
      renderItem={optionPath => (
        <>
          <LocalizedInput source={`${optionPath}.label`} label={t('services.option')} isRequired />
          {isLookup ? (
            <TextInput
              source={`${optionPath}.value`}
              label={t('services.option_value')}
              isRequired
            />
          ) : (
            <PathErrors paths={[`${optionPath}.value`]} />
          )}
        </>
      )}
      renderAddButton={append => (
        <AddItemButton label={t('services.add_option')} onClick={() => append(createOption())} />
      )}
    />
  );
}

function FieldInputs({ path, index, isLookup }: FieldProps & { index: number }) {
  const type = useFormValue<Schemas['FieldType']>(`${path}.type`);
  const advancedNames = ['min_length', 'max_length', 'pattern', ...(isLookup ? [] : ['name'])];
  const nameInput = (
    <TextInput
      source={`${path}.name`}
      label={t(isLookup ? 'services.column' : 'services.field_name')}
      helperText={t('services.name_hint')}
      isRequired
    />
  );
  return (
    <>
      <LocalizedInput source={`${path}.label`} label={t('services.label')} isRequired />
      <LocalizedInput source={`${path}.hint`} label={t('services.field_hint')} />
      <Row>
        <EnumInput
          source={`${path}.type`}
          label={t('services.field_type')}
          labels={isLookup ? LOOKUP_FIELD_TYPE_LABELS : FIELD_TYPE_LABELS}
        />
        {isLookup ? (
          nameInput
        ) : (
          <BooleanInput source={`${path}.required`} label={t('services.required')} sx={{ pl: 1 }} />
        )}
      </Row>
      {!isLookup && (
        <ConditionInput source={`${path}.visible_when`} fieldsPath={FIELDS_PATH} index={index} />
      )}
      {type === 'select' && <OptionListInput path={`${path}.options`} isLookup={isLookup} />}
      {(hasFormatRules(type) || !isLookup) && (
        <AdvancedInputs paths={advancedNames.map(name => `${path}.${name}`)}>
          {hasFormatRules(type) && (
            <>
              <NumberInput source={`${path}.min_length`} label={t('services.min_length')} />
              <NumberInput source={`${path}.max_length`} label={t('services.max_length')} />
              <TextInput
                source={`${path}.pattern`}
                label={t('services.pattern')}
                helperText={t('services.pattern_hint')}
              />
            </>
          )}
          {!isLookup && nameInput}
        </AdvancedInputs>
      )}
    </>
  );
}

export function FieldListInput({ isLookup }: { isLookup: boolean }) {
  const { getValues } = useFormContext();

  function createField(): FieldInput {
    // A removed field's name may remain in a condition, which must not attach to the new field.
    const usedNames = (getValues(FIELDS_PATH) as FieldInput[]).flatMap(field => [
      field.name,
      field.visible_when?.field,
    ]);
    return {
      label: { sr: '' },
      type: isLookup ? 'identifier' : 'text',
      name: isLookup ? '' : generateName('field', usedNames),
    };
  }

  return (
    <ListInput
      source={FIELDS_PATH}
      itemLabel={t('services.field')}
      renderItem={(path, index) => <FieldInputs path={path} index={index} isLookup={isLookup} />}
      renderAddButton={append => (
        <AddItemButton label={t('services.add_field')} onClick={() => append(createField())} />
      )}
    />
  );
}
