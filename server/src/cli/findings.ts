/** Prints one line for a check that passed, and two for one that failed. */
export function printFinding(subject: string, trouble: string | undefined): void {
  console.log(trouble ? `FAIL  ${subject}\n      ${trouble}` : `ok    ${subject}`);
}
