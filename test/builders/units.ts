import type { Schemas } from '../../src/api/types';

export function buildUnit(overrides: Partial<Schemas['PoliceUnit']> = {}): Schemas['PoliceUnit'] {
  return {
    id: 'centar',
    type: 'station',
    name: 'Centar station',
    address: 'Trg slobode 4, Banja Luka',
    lat: 44.776,
    lon: 17.191,
    phone: '051/000-101',
    parent_id: null,
    hours: null,
    ...overrides,
  };
}
