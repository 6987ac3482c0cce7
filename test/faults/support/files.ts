import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns the sorted paths, relative to `directory`, of the files at any depth. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns the name and content of every file as one text, with one character per byte. */
export async function readFiles(directory: string): Promise<string> {
  const readEntry = async (name: string) =>
    `${name}\n${await readFile(path.join(directory, name), 'latin1')}`;
  return (await Promise.all((await listFiles(directory)).map(readEntry))).join('\n');
}

/** Makes every write below `directory` fail. Unlike a permission, this also stops root. */
export async function replaceDirectoryWithFile(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await writeFile(directory, '');
}
