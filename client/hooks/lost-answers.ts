import type { Refusal } from '@barbershop/core/refusal';
import { useEffect, useSyncExternalStore } from 'react';
import { isWorthRetrying } from '@/services/api/failures';
import { storeOf } from '@/services/store';
import { callServer } from './call-server';
import { sessionToken } from './session';

/** A write that was sent and not answered, and so may or may not have been saved. */
interface LostAnswer {
  id: string;
  /** Its call and what that is aimed at. */
  target: string;
  token: string | null;
  /** Sends the same call again, which now only fetches its answer, and shows that. */
  finish: () => Promise<unknown>;
}

const lostAnswers = storeOf<LostAnswer[]>([]);
let findingOut: Promise<string[]> | undefined;

const stillOurs = (): LostAnswer[] =>
  lostAnswers.get().filter(({ token }) => token === sessionToken());

async function askAboutEach(): Promise<string[]> {
  const saved: string[] = [];
  for (let lost = stillOurs()[0]; lost; lost = stillOurs()[0]) {
    if ((await callServer('settleCall', { callId: lost.id })).wentThrough) {
      await lost.finish().catch((refusal: Refusal) => {
        if (isWorthRetrying(refusal)) throw refusal;
      });
      saved.push(lost.target);
    }
    lostAnswers.set(stillOurs().filter((other) => other !== lost));
  }
  return saved;
}

/** Gives the targets of the lost writes that turn out to have been saved. Rejects while nobody can tell. */
export function findOutWhatHappened(): Promise<string[]> {
  return (findingOut ??= askAboutEach().finally(
    () => (findingOut = undefined),
  ));
}

export function noteLostAnswer(lost: LostAnswer): void {
  lostAnswers.set([...stillOurs(), lost]);
}

export function isAnyAnswerLost(): boolean {
  return stillOurs().length > 0;
}

export function useAnswerLost(): boolean {
  return useSyncExternalStore(lostAnswers.subscribe, isAnyAnswerLost);
}

const ASK_EVERY_MS = 2000;

/** Keeps asking for as long as any answer is lost. */
export function useFindingOut(): void {
  const lost = useAnswerLost();
  useEffect(() => {
    if (!lost) return;
    const ask = (): void => void findOutWhatHappened().catch(() => undefined);
    const asking = setInterval(ask, ASK_EVERY_MS);
    ask();
    return () => clearInterval(asking);
  }, [lost]);
}
