import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { ColorSchemeContext, createThemedStyles, radii, sizes, spacing } from "@/theme";
import { playErrorHaptic, playSuccessHaptic } from "./haptics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

type ToastCardProps = { message?: string; isError?: boolean; onRetry?: () => void };

function ToastCard({ message, isError = false, onRetry }: ToastCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ColorSchemeContext value="dark">
        <Icon
          icon={isError ? CircleAlert : Check}
          color={isError ? "negative" : "accentText"}
          size={18}
        />
        <Text variant="captionStrong" style={styles.message}>
          {message}
        </Text>
        {onRetry && (
          <TextLink
            label="Retry"
            onPress={() => {
              Toast.hide();
              onRetry();
            }}
          />
        )}
      </ColorSchemeContext>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard message={text1} />,
  error: ({ text1, props }: ToastConfigParams<Pick<ToastCardProps, "onRetry">>) => (
    <ToastCard message={text1} isError onRetry={props.onRetry} />
  ),
};

/** Render once, after the root navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: "success", text1: message, visibilityTime: 2500 });
}

export function showErrorToast(message: string, onRetry?: () => void): void {
  playErrorHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: "error", text1: message, visibilityTime: 6000, props: { onRetry } });
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    // Leaves the header's buttons at both edges uncovered.
    marginHorizontal: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.panelFrame,
    borderRadius: radii.md,
    backgroundColor: colors.panel,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
}));
