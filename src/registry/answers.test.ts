import vectors from '../../server/testdata/answers.json';
import { parseAnswers } from './answers';

describe('the vectors that the server also runs', () => {
  it.each(vectors)('reports the errors of: $name', ({ fields, answers, errors: expected }) => {
    const { errors } = parseAnswers(fields, answers);

    const actual = Object.entries(errors).map(([name, { code }]) => [name, code]);
    expect(Object.fromEntries(actual)).toEqual(expected ?? {});
  });

  it.each(vectors.filter(vector => vector.normalized))(
    'normalizes the answers of: $name',
    ({ fields, answers, normalized: expected }) => {
      expect(parseAnswers(fields, answers).normalized).toEqual(expected);
    },
  );
});
