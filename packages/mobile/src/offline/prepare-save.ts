import {
  clientInputSchema,
  computeTotals,
  documentInputSchema,
  draftProblems,
  fieldErrors,
  serviceInputSchema,
} from '@saybill/shared';
import type { z } from 'zod';
import { ApiError } from '../api/api-error';
import { buildClient, buildDocument, buildService, type BuildContext } from './local-records';
import type { Edits, Inputs, RecordKind, Records } from './record-kinds';

interface Prepared<Kind extends RecordKind> {
  input: Inputs[Kind];
  record: Records[Kind];
}

function parse<Input>(schema: z.ZodType<Input>, edit: unknown): Input {
  const parsed = schema.safeParse(edit);
  if (parsed.success) return parsed.data;
  throw new ApiError('invalid_input', { fields: fieldErrors(parsed.error.issues) });
}

const PREPARERS: {
  [Kind in RecordKind]: (edit: Edits[Kind], context: BuildContext<Records[Kind]>) => Prepared<Kind>;
} = {
  client: (edit, context) => {
    const input = parse(clientInputSchema, edit);
    return { input, record: buildClient(input, context) };
  },
  service: (edit, context) => {
    const input = parse(serviceInputSchema, edit);
    return { input, record: buildService(input, context) };
  },
  document: (edit, context) => {
    const record = buildDocument(parse(documentInputSchema, edit), context);
    const fields = draftProblems(record, computeTotals(record));
    if (Object.keys(fields).length > 0) throw new ApiError('invalid_input', { fields });
    // Every setting is spelt out, so a draft that syncs next week keeps today's date and rates.
    return { input: parse(documentInputSchema, record), record };
  },
};

/** Checks an edit as the server will, and works out what to send and what to show meanwhile. */
export function prepareSave<Kind extends RecordKind>(
  kind: Kind,
  edit: Edits[Kind],
  context: BuildContext<Records[Kind]>,
): Prepared<Kind> {
  const prepared = PREPARERS[kind](edit, context);
  // The replay supplies both.
  delete prepared.input.id;
  delete prepared.input.revision;
  return prepared;
}
