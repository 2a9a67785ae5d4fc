import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Header } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { NewPasswordForm } from "./NewPasswordForm";
import { RequestCodeForm } from "./RequestCodeForm";

export function ResetPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeEntry(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen
      header={<Header largeTitle={isCodeSent ? "Check your e-mail" : "Reset your password"} />}
    >
      <ScrollContent contentStyle={styles.content}>
        {isCodeSent ? (
          <NewPasswordForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <RequestCodeForm initialEmail={email} onSent={showCodeEntry} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
