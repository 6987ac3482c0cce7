const BANNER_DURATION_MS = 4000;
const INTERACTIVE_BANNER_DURATION_MS = 10_000;

/** Stands in for system UI: the dialer, the share sheet or a notification. */
export function showBanner(title: string, body: string, onClick?: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const banner = document.createElement(onClick ? 'button' : 'div');
  banner.className = 'banner';
  banner.dataset.testid = 'preview-banner';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });

  document.querySelector('.banner')?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), onClick ? INTERACTIVE_BANNER_DURATION_MS : BANNER_DURATION_MS);
}
