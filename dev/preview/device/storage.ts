import type { KeyValueStorage } from '../../../src/device/types';

/** Turns a synchronous failure, such as an exceeded quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise(resolve => resolve(operation()));
}

export const storage: KeyValueStorage = {
  getItem: key => runAsync(() => localStorage.getItem(key)),
  setItem: (key, value) => runAsync(() => localStorage.setItem(key, value)),
  removeItem: key => runAsync(() => localStorage.removeItem(key)),
  getAllKeys: () => runAsync(() => Object.keys(localStorage)),
};
