import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { requestPasswordResetMutation } from "@/api/generated/@tanstack/react-query.gen";
import { useIsOnline } from "@/services/network";
import { Text } from "@/ui/Text";
import { showErrorToast, showSuccessToast } from "@/ui/Toast";
import { AlternativeLink } from "./AlternativeLink";

// A new code replaces the previous one, which may only be delayed.
const COOLDOWN_SECONDS = 30;

export function ResendCodeLink({ email }: { email: string }): ReactElement {
  const isOnline = useIsOnline();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const resend = useMutation({
    ...requestPasswordResetMutation(),
    onSuccess: () => {
      setRemainingSeconds(COOLDOWN_SECONDS);
      showSuccessToast("New code sent");
    },
    onError: (error) => showErrorToast(error.message),
  });

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  if (remainingSeconds > 0) {
    return (
      <Text color="textMuted" align="center" style={styles.countdown}>
        No code? Ask again in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <AlternativeLink
      question="No code?"
      label="Send again"
      isDisabled={resend.isPending || !isOnline}
      onPress={() => resend.mutate({ body: { email } })}
    />
  );
}

const styles = StyleSheet.create({
  // As tall as the link that replaces it.
  countdown: { paddingVertical: 11 },
});
