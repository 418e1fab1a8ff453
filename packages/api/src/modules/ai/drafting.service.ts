import { Inject, Injectable } from '@nestjs/common';
import {
  LIMITS,
  type AiDraft,
  type AiRevision,
  type DraftRequest,
  type ReviseRequest,
} from '@saybill/shared';
import { ApiError, LANGUAGE_MODEL } from '../../common/index.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import type { Account } from './drafting/account.ts';
import { draftDocument } from './drafting/draft-document.ts';
import { callModel } from './model-call.ts';
import type { LanguageModel } from './models/language-model.ts';
import { reviseDraft } from './revising/revise-draft.ts';
import { SavedRecordsService } from './saved-records.service.ts';

/** Gives up just before the app does, so that the app gets an answer. */
const TIMEOUT_MS = LIMITS.aiTimeoutMs - 1000;

@Injectable()
export class DraftingService {
  constructor(
    @Inject(LANGUAGE_MODEL) private readonly model: LanguageModel | null,
    private readonly records: SavedRecordsService,
    private readonly quotas: QuotasService,
  ) {}

  draft(ownerId: string, request: DraftRequest, hangUp: AbortSignal): Promise<AiDraft> {
    return this.run(draftDocument, ownerId, request, hangUp);
  }

  revise(ownerId: string, request: ReviseRequest, hangUp: AbortSignal): Promise<AiRevision> {
    return this.run(reviseDraft, ownerId, request, hangUp);
  }

  private async run<Request extends DraftRequest, Result>(
    task: (
      request: Request,
      account: Account,
      model: LanguageModel,
      signal: AbortSignal,
    ) => Promise<Result>,
    ownerId: string,
    request: Request,
    hangUp: AbortSignal,
  ): Promise<Result> {
    const { model } = this;
    if (!model) throw new ApiError(503, 'ai_not_configured', 'This server has no language model.');
    await this.quotas.spend(ownerId, 'ai');
    const account = await this.records.accountFor(ownerId, request.text);
    const refusal = new ApiError(422, 'ai_failed', 'The language model gave no usable answer.');
    return callModel({ hangUp, timeoutMs: TIMEOUT_MS, refusal }, (signal) =>
      task(request, account, model, signal),
    );
  }
}
