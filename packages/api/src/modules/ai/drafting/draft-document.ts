import type { AiDraft, DraftRequest } from '@saybill/shared';
import type { LanguageModel } from '../models/language-model.ts';
import { readText } from '../reading/reading.ts';
import type { Account } from './account.ts';
import { checkedDraft, isSounder } from './checked-draft.ts';
import { draftQuestion, secondQuestion } from './draft-question.ts';
import { mentionedServices, namesToShow } from './saved-services.ts';
import { excerptToReread, withReread } from './second-look.ts';

/** Turns a description into a draft. The model says what each figure is for; code does the rest. */
export async function draftDocument(
  request: DraftRequest,
  account: Account,
  model: LanguageModel,
  signal: AbortSignal,
): Promise<AiDraft> {
  const reading = readText(request.text);
  const services = mentionedServices(reading, account.services);
  const serviceNames = namesToShow(reading, services);
  const sources = { request, reading, account, services };

  const answer = await model.answer(draftQuestion(reading, serviceNames), signal);
  const first = checkedDraft(answer, sources);
  const excerpt = excerptToReread(reading, first);
  if (!excerpt) return first.draft;

  const second = await model
    .answer(secondQuestion(reading, excerpt, serviceNames), signal)
    .then(({ lines }) =>
      checkedDraft({ ...answer, lines: withReread(reading, first, lines) }, sources),
    )
    // A flagged draft is better than none, so it stands if the model fails or time runs out now.
    .catch(() => first);
  return (isSounder(second, first) ? second : first).draft;
}
