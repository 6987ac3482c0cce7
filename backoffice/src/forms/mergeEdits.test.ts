import { mergeEdits } from './mergeEdits';

const original = { revision: 1, status: 'active', title: { sr: 'А' }, tags: ['a', 'b'] };
const latest = { ...original, revision: 2, status: 'resolved' };

describe('mergeEdits', () => {
  it('keeps the edit, and takes the rest from the latest revision', () => {
    const title = { sr: 'Б' };
    expect(mergeEdits(original, { ...original, title }, latest)).toEqual({ ...latest, title });
  });

  it('does not count a blank input as an edit', () => {
    const edited = { ...original, title: { en: null, sr: 'А' } };
    expect(mergeEdits(original, edited, { ...latest, title: { sr: 'В' } }).title).toEqual({
      sr: 'В',
    });
  });

  it('keeps a cleared value cleared', () => {
    expect(mergeEdits(original, { ...original, title: null }, latest).title).toBeNull();
  });

  it('keeps a shortened list whole', () => {
    expect(
      mergeEdits(original, { ...original, tags: ['a'] }, { ...latest, tags: ['c', 'd'] }).tags,
    ).toEqual(['a']);
  });
});
