import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput, type TextInputProps } from "./TextInput";

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textMuted"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.sm },
}));
