import type { Printable } from '@saybill/shared';
import { PAGE, renderDocument } from '@saybill/shared/template';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { shadow, size, space, useTheme } from '@/theme';

const PAGE_WIDTH_PX = (PAGE.width * 4) / 3;
const MARGIN_PX = (PAGE.margins.left * 4) / 3;

interface TemplateFrameProps {
  printable: Printable;
  label: string;
  isZoomed: boolean;
}

/** For a browser that is offline and so can get no PDF: the same template, as one long sheet. */
export function TemplateFrame({ printable, label, isZoomed }: TemplateFrameProps): ReactElement {
  const { colors } = useTheme();
  const [height, setHeight] = useState((PAGE.height * 4) / 3);
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * space.md;
  const scale = isZoomed ? 1.1 : room / PAGE_WIDTH_PX;

  function fitContent({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>): void {
    const content = frame.contentDocument?.documentElement.scrollHeight ?? 0;
    setHeight(Math.max(height, content + 2 * MARGIN_PX + 1));
  }

  return (
    <div
      role="region"
      aria-label={label}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', padding: space.md }}
    >
      <div
        style={{
          width: PAGE_WIDTH_PX * scale,
          height: height * scale,
          overflow: 'hidden',
          boxShadow: shadow.card,
        }}
      >
        <iframe
          title={label}
          sandbox="allow-same-origin"
          srcDoc={renderDocument(printable)}
          onLoad={fitContent}
          style={{
            width: PAGE_WIDTH_PX,
            height,
            padding: MARGIN_PX,
            boxSizing: 'border-box',
            border: 0,
            background: colors.paper,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      </div>
    </div>
  );
}
