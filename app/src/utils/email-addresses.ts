const ZERO_WIDTH_SPACE = '\u200b';

/** For display only: lets `email` wrap before its "@" and before each dot of its local part. */
export function insertEmailBreakPoints(email: string): string {
  return email.replace(/\.(?=.*@)|@/g, `${ZERO_WIDTH_SPACE}$&`);
}
