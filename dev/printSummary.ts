import { DEMO_USERS } from './demoIncident';

/** `appUrl` is null when the app runs on a phone. */
export function printSummary(appUrl: string | null, apiUrl: string): void {
  const lines = [
    'Demo accounts',
    ...Object.values(DEMO_USERS).map(
      ({ email, password, role }) =>
        `  ${email.padEnd(30)} password: ${password}   ${role ?? 'not a member'}`,
    ),
    '',
    `Server  ${apiUrl}`,
    ...(appUrl === null ? [] : [`App     ${appUrl}`]),
    '',
    'Ctrl-C stops everything.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}
