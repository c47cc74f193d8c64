import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium, with the software WebGL that Skia needs when there is no screen. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH || USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return {
    executablePath,
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      '--disable-background-networking',
    ],
  };
}
