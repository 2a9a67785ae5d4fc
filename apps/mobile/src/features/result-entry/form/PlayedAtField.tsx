import CalendarClock from "lucide-react-native/icons/calendar-clock";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { formatDateTime } from "@/format/dates";
import { useServices } from "@/services/context";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { FieldError } from "@/ui/FieldError";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Pressable } from "@/ui/Pressable";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

type PlayedAtFieldProps = {
  /** Null means now. */
  value: Date | null;
  error: string | undefined;
  canResetToNow: boolean;
  onChange: (value: Date | null) => void;
  /** An inline picker opens below the field, which may be out of view. */
  onPickerLayout: () => void;
};

export function PlayedAtField({
  value,
  error,
  canResetToNow,
  onChange,
  onPickerLayout,
}: PlayedAtFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  // Fixed while the picker is open: a changing maximum would make the iOS spinner jump.
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const text = value ? formatDateTime(value) : "Now";
  const hasReset = canResetToNow && value !== null;

  function togglePicker(): void {
    Keyboard.dismiss();
    setOpenedAt(openedAt ? null : new Date());
  }

  function resetToNow(): void {
    setOpenedAt(null);
    onChange(null);
  }

  return (
    <Section label="Played">
      <View style={[styles.frame, openedAt && styles.open, error !== undefined && styles.invalid]}>
        <Pressable
          aria-label={`Played: ${text}`}
          aria-expanded={openedAt !== null}
          onPress={togglePicker}
          style={styles.target}
        >
          <Text style={styles.text}>{text}</Text>
          {!hasReset && <Icon icon={CalendarClock} color="textMuted" size={20} />}
        </Pressable>
        {hasReset && (
          <IconButton icon={X} label="Reset to now" color="textMuted" onPress={resetToNow} />
        )}
      </View>
      <FieldError message={error} />
      {openedAt && (
        <View onLayout={onPickerLayout}>
          <DateTimePicker
            value={value ?? openedAt}
            maximumDate={openedAt}
            onChange={onChange}
            onClose={() => setOpenedAt(null)}
          />
        </View>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  target: {
    flex: 1,
    minHeight: sizes.control - spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
  },
  text: { flex: 1, fontSize: 16 },
}));
