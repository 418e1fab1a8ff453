import { Injectable } from '@nestjs/common';
import type { FieldErrors } from '@saybill/shared';
import { ApiError, type Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import { partiesOf } from '../documents/parties.ts';
import { PrintingService } from '../printing/printing.service.ts';
import { LogosService } from '../profile/logos.service.ts';
import { embedFacturX, rejectedFields } from './embed.ts';
import { facturXGaps, withGapsFilled } from './gaps.ts';
import type { Issued } from './terms.ts';

function refuseAny(fields: FieldErrors): void {
  const names = Object.keys(fields).join(', ');
  if (names)
    throw new ApiError(409, 'factur_x_incomplete', `Factur-X needs a valid ${names}.`, { fields });
}

@Injectable()
export class FacturXService {
  constructor(
    private readonly books: BooksService,
    private readonly logos: LogosService,
    private readonly printing: PrintingService,
  ) {}

  async make(owner: Owner, id: string): Promise<{ filename: string; content: Uint8Array }> {
    const issued = await this.issued(owner, id);
    refuseAny(facturXGaps(issued));
    // Printed afresh, since a PDF that a phone made need not meet PDF/A's rules.
    const pdf = await this.printing.print(issued);
    const content = await embedFacturX(issued, pdf).catch((error: unknown) => {
      refuseAny(rejectedFields(error));
      throw error;
    });
    return { filename: `${issued.document.number}-factur-x.pdf`, content };
  }

  private async issued(owner: Owner, id: string): Promise<Issued> {
    const { document, today } = await this.books.open(owner, async (books) => {
      const stored = await books.get(id);
      return { document: stored, today: await partiesOf(books, stored) };
    });
    const { type, status, number, seller, buyer } = document;
    if (type === 'quote' || status === 'draft' || !number || !seller || !buyer)
      throw ApiError.conflict(
        'illegal_status',
        'Only a sent invoice or credit note has a Factur-X file.',
        document,
      );
    const logo = seller.logo_id && (await this.logos.dataUri(owner.id, seller.logo_id));
    return withGapsFilled({ document: { ...document, number }, seller, buyer, logo }, today);
  }
}
