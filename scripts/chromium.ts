import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');

export const launchOptions = { executablePath, args: ['--disable-quic', '--disable-sync'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
};
