import type { Schemas } from '../../api/types';
import type { Service, ServiceGroup } from '../../registry/service';
import { buildGridLines, type GridLine, type Viewport } from './serviceGrid';

/** One entry of Home's virtualized list. */
export type HomeItem = { key: string } & (
  | { type: 'title'; title: string; hasReportsLink?: boolean }
  | { type: 'services'; line: GridLine }
  | { type: 'answer'; faqItem: Schemas['FaqItem']; index: number; answerCount: number }
  | { type: 'articles' }
);

const REPORTS_GROUP_ID = 'citizen-services';

function toServiceItems(keyPrefix: string, lines: GridLine[]): HomeItem[] {
  return lines.map((line, index) => ({ key: `${keyPrefix}/${index}`, type: 'services', line }));
}

/** "My reports" is beside the citizen services, or beside the first group when they are hidden. */
export function buildGroupItems(groups: ServiceGroup[], viewport: Viewport): HomeItem[] {
  const reportsGroup = groups.find(group => group.id === REPORTS_GROUP_ID) ?? groups[0];
  return groups.flatMap((group, index): HomeItem[] => [
    { key: `${index}`, type: 'title', title: group.title, hasReportsLink: group === reportsGroup },
    ...toServiceItems(`${index}`, buildGridLines(group.services, viewport)),
    ...(index === 0 ? [{ key: 'articles', type: 'articles' } as const] : []),
  ]);
}

export function buildServiceResultItems(title: string, services: Service[]): HomeItem[] {
  const lines = services.map((service, lineIndex): GridLine => ({
    shape: 'row',
    columnCount: 1,
    services: [service],
    lineIndex,
    lineCount: services.length,
  }));
  return lines.length > 0
    ? [{ key: 'services', type: 'title', title }, ...toServiceItems('services', lines)]
    : [];
}

export function buildAnswerResultItems(title: string, faqItems: Schemas['FaqItem'][]): HomeItem[] {
  const answers = faqItems.map((faqItem, index): HomeItem => ({
    key: `answers/${index}`,
    type: 'answer',
    faqItem,
    index,
    answerCount: faqItems.length,
  }));
  return answers.length > 0 ? [{ key: 'answers', type: 'title', title }, ...answers] : [];
}
