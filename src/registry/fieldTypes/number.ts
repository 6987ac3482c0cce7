import { applyConstraints, createTextParser, type FieldType } from './fieldType';

const NUMBER_PATTERN = /^(-?)(\d{1,15})(?:[.,](\d{1,6}))?$/;

/** Works on the digits, since 21 of them do not fit a floating-point number. */
const parseNumberText = createTextParser((text, field) => {
  const [, sign, integerDigits, fractionDigits = ''] = NUMBER_PATTERN.exec(text) ?? [];
  if (integerDigits === undefined) {
    return { error: { code: 'invalid_number' } };
  }
  const integer = integerDigits.replace(/^0+(?=\d)/, '');
  const fraction = fractionDigits.replace(/0+$/, '');
  const magnitude = fraction ? `${integer}.${fraction}` : integer;
  return applyConstraints(magnitude === '0' ? magnitude : `${sign}${magnitude}`, field);
});

export const numberType: FieldType = {
  control: 'number',
  parseAnswer: (answer, field) =>
    parseNumberText(typeof answer === 'number' ? String(answer) : answer, field),
};
