import { anonymous, inbox } from "./server";

export function extractResetCode(mailText: string): string {
  return /Your code is (\d+)/.exec(mailText)![1]!;
}

export async function requestResetCode(email: string): Promise<string> {
  await anonymous.requestPasswordReset(email);
  return extractResetCode(inbox.mails.findLast(({ to }) => to === email)!.text);
}
