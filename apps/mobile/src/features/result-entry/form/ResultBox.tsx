import type { ReactElement, ReactNode } from "react";
import { createThemedStyles, radii, spacing } from "@/theme";
import { Pressable, type PressableProps } from "@/ui/Pressable";

export const BOX_SIZE = { minWidth: 72, minHeight: 60 };
export const COMPACT_BOX_SIZE = { minWidth: 72, minHeight: 44 };

type ResultBoxProps = Omit<PressableProps, "children"> & {
  isSelected: boolean;
  isCompact?: boolean;
  children: ReactNode;
};

/** The control at a side's trailing edge that sets its result. */
export function ResultBox({
  isSelected,
  isCompact = false,
  style,
  ...props
}: ResultBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      style={[
        styles.box,
        isCompact ? COMPACT_BOX_SIZE : BOX_SIZE,
        isSelected && styles.selected,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
}));
