import { removeEmptyValues } from './removeEmptyValues';

describe('removeEmptyValues', () => {
  it('drops a localized text whose inputs are blank', () => {
    expect(removeEmptyValues({ hint: { sr: '', en: null } })).toEqual({});
  });

  it('keeps false, zero and empty arrays', () => {
    const record = { equals: false, sort: 0, fields: [] };
    expect(removeEmptyValues(record)).toEqual(record);
  });

  it('keeps a blank array item at its index', () => {
    expect(removeEmptyValues({ fields: [{ name: '' }, { name: 'a' }] })).toEqual({
      fields: [{}, { name: 'a' }],
    });
  });
});
