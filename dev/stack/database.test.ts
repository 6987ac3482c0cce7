import { getDatabaseName, replaceDatabaseName } from './database';

describe('replaceDatabaseName', () => {
  it.each([
    ['postgres:///first', 'postgres:///second'],
    ['postgres://ana@/first?host=/tmp', 'postgres://ana@/second?host=/tmp'],
    ['postgresql://ana:secret@db:5433/first', 'postgresql://ana:secret@db:5433/second'],
  ])('changes only the name in %s', (databaseUrl, expected) => {
    expect(replaceDatabaseName(databaseUrl, 'second')).toBe(expected);
  });
});

describe('getDatabaseName', () => {
  it('refuses a URL without a database', () => {
    expect(() => getDatabaseName('postgres://db:5432')).toThrow('must name a database');
  });
});
