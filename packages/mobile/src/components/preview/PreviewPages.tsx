import type { Printable } from '@saybill/shared';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ErrorState, LoadingState } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { usePdfs } from '@/hooks/usePdfs';
import { withoutUnsentNumber, type Addressed } from '@/pdf/document-pdfs';
import { TemplateFrame } from './TemplateFrame';

// pdf.js weighs more than the rest of the app.
const loadViewer = (): Promise<typeof import('./PdfPages')> => import('./PdfPages');
const PdfPages = lazy(loadViewer);

type Preview = { pdf: ArrayBuffer } | { printable: Printable };

interface PreviewPagesProps {
  subject: Addressed;
  canGetPdf: boolean;
  isZoomed: boolean;
  onToggleZoom: () => void;
}

export function PreviewPages({
  subject,
  canGetPdf,
  isZoomed,
  onToggleZoom,
}: PreviewPagesProps): ReactElement {
  const { t } = useTranslation('send');
  const errorText = useErrorText();
  const pdfs = usePdfs();
  const [unreadable, setUnreadable] = useState<Preview>();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: ['preview', subject, canGetPdf],
    queryFn: async (): Promise<Preview> => {
      if (!canGetPdf) return { printable: await pdfs.withLogo(withoutUnsentNumber(subject)) };
      // Loading the viewer here lets a failure be retried, which `lazy` never does.
      const [pdf] = await Promise.all([pdfs.get(subject), loadViewer()]);
      return { pdf };
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });

  const loading = <LoadingState label={t('preview.loading')} />;
  if (isFetching) return loading;
  if (!data || data === unreadable) {
    const message = error ? errorText(error) : t('preview.unreadable');
    return <ErrorState title={t('preview.failed')} message={message} onRetry={refetch} />;
  }

  const shown = { label: t('preview.pages'), isZoomed };
  return (
    <Column fill key={dataUpdatedAt}>
      {'printable' in data ? (
        <TemplateFrame {...shown} printable={data.printable} />
      ) : (
        <Suspense fallback={loading}>
          <PdfPages
            {...shown}
            readPdf={async () => Array.from(new Uint8Array(data.pdf))}
            onToggleZoom={async () => onToggleZoom()}
            onError={async () => setUnreadable(data)}
            dom={{ style: { flex: 1 }, bounces: false, contentInsetAdjustmentBehavior: 'never' }}
          />
        </Suspense>
      )}
    </Column>
  );
}
