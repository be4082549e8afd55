import type { Edit } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';

type UserFields = Extract<Edit, { type: 'updateUser' }>['fields'];

export function useUpdateUser(): (fields: UserFields) => boolean {
  const { id } = useUser();
  const submitEdit = useSubmitEdit();
  return (fields) => submitEdit({ type: 'updateUser', id, fields });
}
