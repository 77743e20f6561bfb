import { installedTool, type Command } from './processes';

export const expoCommand = (name: string, args: string[], cwd: string, env?: Command['env']): Command => ({
  name,
  program: installedTool('expo'),
  args: [...args, '--max-workers', '2'],
  cwd,
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...env,
  },
});
