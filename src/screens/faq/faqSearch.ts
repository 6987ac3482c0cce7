import type { FaqItem } from '../../api/faq';
import { extractPlainText } from '../../utils/html';

export function getFaqSearchText({ topic, question, answer_html }: FaqItem): string {
  return `${topic} ${question} ${extractPlainText(answer_html)}`;
}
