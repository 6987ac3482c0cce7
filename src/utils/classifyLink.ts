type LinkTarget =
  | { kind: 'page' | 'document'; url: string; host: string }
  | { kind: 'phone'; phoneNumber: string }
  | { kind: 'email'; email: string }
  | { kind: 'refused' };

// User information and backslashes can disguise the host, so neither matches.
const WEB_URL_PATTERN = /^https?:\/\/([^\s/\\?#@]+)(\/[^?#]*)?(?:[?#].*)?$/i;
const DOCUMENT_PATH_PATTERN = /\.(pdf|docx?|xlsx?|pptx?|od[tsp]|rtf)$/i;

/** Returns '' for a malformed percent escape. */
function decodeRecipient(recipient = ''): string {
  try {
    return decodeURIComponent(recipient).trim();
  } catch {
    return '';
  }
}

/**
 * Decides what a link in server content may open. Plain HTTP is accepted only below `apiUrl`, which
 * is HTTPS in a release. React Native's `URL` is not reliable enough for this decision.
 */
export function classifyLink(url: string, apiUrl: string): LinkTarget {
  const [, host, path = ''] = WEB_URL_PATTERN.exec(url) ?? [];
  if (host && (/^https:/i.test(url) || url.startsWith(`${apiUrl}/`))) {
    return { kind: DOCUMENT_PATH_PATTERN.test(path) ? 'document' : 'page', url, host };
  }
  const phoneNumber = decodeRecipient(/^tel:([^;?]+)/i.exec(url)?.[1]);
  if (/^\+?[\d /().-]*\d$/.test(phoneNumber)) {
    return { kind: 'phone', phoneNumber };
  }
  const email = decodeRecipient(/^mailto:([^?]+)/i.exec(url)?.[1]);
  return /^[^\s@]+@[^\s@]+$/.test(email) ? { kind: 'email', email } : { kind: 'refused' };
}
