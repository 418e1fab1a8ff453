import type { DocumentType, Series, SeriesInput } from '@saybill/shared';
import type { Http } from '../http';

export interface SeriesApi {
  list(): Promise<Series[]>;
  update(type: DocumentType, input: SeriesInput): Promise<Series>;
}

export function seriesApi(http: Http): SeriesApi {
  return {
    list: async () => (await http<{ items: Series[] }>('GET', '/series')).items,
    update: (type, data) => http('PUT', `/series/${type}`, { data }),
  };
}
