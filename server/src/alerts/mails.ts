import type { Callout } from './callout';
import { clockTime, headlineOf, WORDS } from './words';

// No mail holds the title or the briefing: either may name the missing person.

/** The link comes first, because a text message is cut off after 160 characters. */
export function callMail(callout: Callout, link: string, { brief }: { brief: boolean }) {
  const words = WORDS[callout.user.language];
  const call = `${words.canYouCome} ${link}`;
  const raised = words.raisedAt(clockTime(callout.alert.createdAt, callout));
  return { subject: headlineOf(callout), text: brief ? call : `${call}\n\n${raised} ${words.detailsInApp}` };
}

export function standDownMail(callout: Callout) {
  const words = WORDS[callout.user.language];
  return { subject: headlineOf(callout, words.standDown), text: words.standDownText };
}
