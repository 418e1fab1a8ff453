import type { Service } from '@saybill/shared';
import { useDirectory } from './useDirectory';
import {
  useDeleteRecord,
  useRecord,
  useSaveRecord,
  type DeleteMutation,
  type RecordResult,
  type SaveMutation,
} from './useRecord';
import { useRecordList, type RecordList } from './useRecordList';

export function useServices(filter: { q?: string } = {}): RecordList<Service> {
  return useRecordList('service', filter);
}

export function useService(id: string | null | undefined): RecordResult<Service> {
  return useRecord('service', id);
}

export function useAllServices(): Service[] {
  return useDirectory('service');
}

export function useSaveService(): SaveMutation<'service'> {
  return useSaveRecord('service');
}

export function useDeleteService(): DeleteMutation {
  return useDeleteRecord('service');
}
