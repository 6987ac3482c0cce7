import englishMessages from 'ra-language-english';
import { strings } from '.';
import * as enumLabels from '../enumLabels';
import * as serviceLabels from '../serviceLabels';
import { serbianMessages } from './reactAdmin';

const texts = [strings, ...Object.values(enumLabels), ...Object.values(serviceLabels)].flatMap(
  table => Object.values(table),
);

function listKeys(messages: object): string[] {
  return Object.entries(messages)
    .flatMap(([key, value]) =>
      typeof value === 'string' ? key : listKeys(value).map(name => `${key}.${name}`),
    )
    .sort();
}

function listParameters(text: string): string {
  return (text.match(/%\{\w+\}/g) ?? []).sort().join();
}

describe('strings', () => {
  it('has every text in both languages', () => {
    expect(texts.filter(({ sr, en }) => !sr || !en)).toEqual([]);
  });

  it('uses the same parameters in both languages', () => {
    expect(texts.filter(({ sr, en = '' }) => listParameters(sr) !== listParameters(en))).toEqual(
      [],
    );
  });

  it('writes Serbian in Latin script', () => {
    expect(JSON.stringify([texts, serbianMessages])).not.toMatch(/\p{Script=Cyrillic}/u);
  });

  it("translates react-admin's messages", () => {
    const { saved_queries, guesser, configurable, ...usedMessages } = englishMessages.ra;
    expect(listKeys(serbianMessages)).toEqual(listKeys(usedMessages));
  });
});
