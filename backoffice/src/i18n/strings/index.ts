import { administration } from './administration';
import { common } from './common';
import { content } from './content';
import { editor } from './editor';
import { reports } from './reports';
import { services } from './services';

/** `sr` is Latin script here, since the back office offers no Cyrillic interface. */
export const strings = {
  ...administration,
  ...common,
  ...content,
  ...editor,
  ...reports,
  ...services,
};

export type StringKey = keyof typeof strings;
