import { checkVersion, throwWithPostgresRemedy } from './prerequisites';

describe('checkVersion', () => {
  it.each([
    ['v20.19.4', '20.19.4'],
    ['v20.100.0', '20.19.4'],
    ['go1.26.8', '1.26'],
    ['15.19 (Debian 15.19-0+deb12u1)', '15'],
  ])('accepts %s for minimum %s', (versionText, minimum) => {
    expect(() => checkVersion('Program', versionText, minimum)).not.toThrow();
  });

  it('compares numerically and names the remedy', () => {
    expect(() => checkVersion('Go', 'go1.9.2', '1.26')).toThrow(
      'Go 1.9.2 is too old: install Go 1.26 or later.',
    );
  });
});

describe('throwWithPostgresRemedy', () => {
  it('tells a user without a role how to create one', () => {
    const error = Object.assign(new Error('role "ana" does not exist'), { code: '28000' });

    expect(() => throwWithPostgresRemedy(error)).toThrow('createuser --createdb');
  });
});
