// Starts Expo for the phone's development build and for the browser preview.
const { spawn } = require('node:child_process');

const port = process.env.PORT ?? '8081';
const expo = require.resolve('expo/bin/cli');
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_FOLDER: 'dev/public',
  // With no display, Expo would fail to start its debugger's window.
  EXPO_UNSTABLE_HEADLESS: hasDisplay() ? '0' : '1',
  ...process.env,
};

function hasDisplay() {
  const display = process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY;
  return process.platform !== 'linux' || Boolean(display);
}

console.log(`\nPreview in a browser: http://localhost:${port}/preview.html\n`);

const args = [expo, 'start', '--port', port, ...process.argv.slice(2)];
const server = spawn(process.execPath, args, { env, stdio: 'inherit' });
server.on('exit', code => process.exit(code ?? 0));
process.on('SIGTERM', () => server.kill());
