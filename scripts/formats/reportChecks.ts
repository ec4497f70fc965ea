/** Prints the failures of each check and the totals, and sets the exit status. */
export function reportChecks(failuresByCheck: Map<string, string[]>): void {
  const failedChecks = [...failuresByCheck].filter(([, failures]) => failures.length > 0);
  for (const [name, failures] of failedChecks) console.error(`${name}: ${failures.join('; ')}`);
  console.log(
    `${failuresByCheck.size - failedChecks.length} passed, ${failedChecks.length} failed`,
  );
  if (failedChecks.length > 0) process.exitCode = 1;
}
