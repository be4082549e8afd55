import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { AREA_TEXT as TEXT } from '@Constants/Text/areas';
import { EDITOR_TEXT } from '@Constants/Text/editors';
import { type Area, areaSchema, getNextAreaColor } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import type { ReactElement } from 'react';

import { AreaStyleFields } from './AreaStyleFields';
import { type AreaFields, useCreateArea } from './hooks/useCreateArea';
import { useSuggestedAreas } from './hooks/useSuggestedAreas';
import { NameFormSheet } from './NameFormSheet';

type AreaFormSheetProps = {
  /** Undefined for a new area. */
  area?: Area;
  visible: boolean;
  onClose: () => void;
};

export function AreaFormSheet({ area, ...sheetProps }: AreaFormSheetProps): ReactElement {
  const submitEdit = useSubmitEdit();
  const createArea = useCreateArea();
  const suggestions = useSuggestedAreas();
  const nextColor = getNextAreaColor({ area: useRecordTable('area') });

  return (
    <NameFormSheet<AreaFields>
      {...sheetProps}
      title={area ? TEXT.editTitle : TEXT.newTitle}
      namePlaceholder={TEXT.namePlaceholder}
      submitLabel={area ? EDITOR_TEXT.save : TEXT.create}
      schema={areaSchema}
      initialValues={{
        name: area?.name ?? '',
        color: area?.color ?? nextColor,
        icon: area?.icon ?? 'personal',
      }}
      onSubmit={(values, fields) =>
        area ? submitEdit({ type: 'updateArea', id: area.id, fields }) : createArea(values)
      }
      renderFields={(values, setFields) => (
        <>
          {!area && suggestions.length > 0 && (
            <ChipRow scroll>
              {suggestions.map((fields) => (
                <Chip key={fields.name} label={fields.name} onPress={() => setFields(fields)} />
              ))}
            </ChipRow>
          )}
          <AreaStyleFields value={values} onChange={setFields} />
        </>
      )}
    />
  );
}
