import type { ReactElement } from 'react';
import { ErrorState, LoadingState, Screen } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import type { RecordResult } from '@/hooks/useRecord';

/** Stands in for a record's screen while it loads, or when it can't. */
export function MissingRecordScreen({
  title,
  result,
}: {
  title: string;
  result: RecordResult<unknown>;
}): ReactElement {
  const errorText = useErrorText();
  return (
    <Screen title={title}>
      {result.error ? (
        <ErrorState message={errorText(result.error)} onRetry={result.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
