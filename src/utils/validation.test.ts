import { validateDocumentNumber, validatePlate, validateViolationNumber } from './checkValidation';
import { validateLength, validatePhone } from './validation';

it.each(['065/123-456', '+387 65 123 456', '00387 (0)65 123-456', '+1 (312) 555-0142'])(
  'accepts the phone number %s',
  phone => {
    expect(validatePhone(phone)).toBeUndefined();
  },
);

it('counts ten Cyrillic letters as ten characters', () => {
  expect(validateLength('абвгдђежзи', { min: 20, max: 4000 })?.code).toBe('too_short');
});

it.each(['a12 k 345', 'А12–К–345', 'TA-123456', 'W 12345 X', 'BG 123-ŠĆ'])(
  'accepts the plate %s',
  plate => {
    expect(validatePlate(plate)).toBeUndefined();
  },
);

it('asks for Latin letters when a plate has an ambiguous Cyrillic one', () => {
  expect(validatePlate('В12-К-345')?.code).toBe('latin_required');
});

it.each([
  ['A'.repeat(5), 'identifier_length'],
  ['A'.repeat(6), undefined],
  ['A'.repeat(20), undefined],
  ['A'.repeat(21), 'identifier_length'],
  ['RK2027#1', 'invalid_identifier'],
])('validates the violation number %s', (input, expected) => {
  expect(validateViolationNumber(input)?.code).toBe(expected);
});

it.each([
  ['1'.repeat(4), 'identifier_length'],
  ['1'.repeat(5), undefined],
  ['1'.repeat(15), undefined],
  ['1'.repeat(16), 'identifier_length'],
])('validates the document number %s', (input, expected) => {
  expect(validateDocumentNumber(input)?.code).toBe(expected);
});
