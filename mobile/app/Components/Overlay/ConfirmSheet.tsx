import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import type { ConfirmOptions } from '@Contexts/OverlayContext';
import type { ReactElement } from 'react';

type ConfirmSheetProps = {
  options: ConfirmOptions | null;
  onResolve: (isConfirmed: boolean) => void;
};

export function ConfirmSheet({ options, onResolve }: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      visible={options !== null}
      onClose={() => onResolve(false)}
      title={options?.title}
      hidesCloseButton
      footer={
        options && (
          <>
            {[options.confirmLabel].flat().map((label, index) => (
              <Button
                key={label}
                label={label}
                variant={options.destructive ? 'danger' : 'primary'}
                onPress={() => {
                  options.onSelect?.(index);
                  onResolve(true);
                }}
              />
            ))}
            <Button
              label={options.cancelLabel ?? CONTROLS_TEXT.cancel}
              variant="secondary"
              onPress={() => onResolve(false)}
            />
          </>
        )
      }
    >
      <AppText color="textMuted">{options?.text}</AppText>
    </Sheet>
  );
}
