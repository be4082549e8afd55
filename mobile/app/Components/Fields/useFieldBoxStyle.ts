import { RADIUS, SIZES } from '@Constants/Theme';
import { useControlColor } from '@Hooks/useControlColor';
import { useTheme } from '@Hooks/useTheme';

type FieldBoxStyle = {
  minHeight: number;
  borderWidth: number;
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
};

/** The fill and outline that text fields and picker fields share. */
export function useFieldBoxStyle(hasError: boolean, isFocused: boolean): FieldBoxStyle {
  const { colors } = useTheme();
  const backgroundColor = useControlColor();
  const validBorderColor = isFocused ? colors.primaryText : backgroundColor;
  return {
    minHeight: SIZES.field,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: hasError ? colors.error : validBorderColor,
    backgroundColor,
  };
}
