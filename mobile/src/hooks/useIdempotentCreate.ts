import type { CreationDto } from '@cuetown/contract';
import { useRef } from 'react';
import { isPassing } from '../utils/failure';
import { useClientId } from './useClientId';

/**
 * Wraps `create` so that a form creates one resource however often it is submitted. A retry after a lost response
 * returns the resource as it was first stored, so `update` then applies the current `dto` to it.
 */
export function useIdempotentCreate<Dto extends CreationDto, Created>(
  create: (dto: Dto) => Promise<Created>,
  update: (created: Created, dto: Dto) => Promise<Created>,
): (dto: Dto) => Promise<Created> {
  const clientId = useClientId();
  const mayHaveLostResponse = useRef(false);

  return async (dto) => {
    const created = await create({ ...dto, clientId }).catch((error: unknown) => {
      if (isPassing(error)) mayHaveLostResponse.current = true;
      throw error;
    });
    return mayHaveLostResponse.current ? update(created, dto) : created;
  };
}

/** Returns a function that edits the resource with this `id`, or creates one idempotently if `id` is undefined. */
export function useCreateOrEdit<Dto extends CreationDto, Saved extends { id: string }>(
  id: string | undefined,
  create: (dto: Dto) => Promise<Saved>,
  edit: (id: string, dto: Dto) => Promise<Saved>,
): (dto: Dto) => Promise<Saved> {
  const createOnce = useIdempotentCreate(create, (created, dto) => edit(created.id, dto));
  return (dto) => (id ? edit(id, dto) : createOnce(dto));
}
