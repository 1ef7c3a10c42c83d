import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');

export const LAUNCH_OPTIONS = { executablePath };

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'America/Martinique',
  permissions: ['clipboard-read', 'clipboard-write'],
};
