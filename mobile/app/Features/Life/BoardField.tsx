import { SelectField } from '@Components/Fields/SelectField';
import { EDITOR_TEXT } from '@Constants/Text/editors';
import type { ReactElement } from 'react';

import { useBoardOptions } from './hooks/useBoardOptions';

type BoardFieldProps = { value: string; error?: string; onChange: (boardId: string) => void };

export function BoardField(props: BoardFieldProps): ReactElement {
  return <SelectField label={EDITOR_TEXT.board} options={useBoardOptions()} {...props} />;
}
