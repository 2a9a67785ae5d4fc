import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { ApiError } from "@/api/ApiError";
import { signInWithGoogle } from "@/api/generated/sdk.gen";
import { useServices } from "@/services/context";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { GoogleButton } from "./GoogleButton";
import { LinkGoogleSheet } from "./LinkGoogleSheet";
import { startSession } from "./session";

const PROVIDER_ERROR = { message: "Google sign-in didn’t finish.", isRetryable: true };

export function GoogleSignIn(): ReactElement | null {
  const { googleSignIn } = useServices();
  const [idTokenToLink, setIdTokenToLink] = useState<string | null>(null);

  const { mutate, error, isPending } = useMutation<void, Error>({
    mutationFn: async () => {
      const idToken = await googleSignIn?.requestIdToken();
      if (!idToken) return;
      const result = await signInWithGoogle({ body: { idToken } }).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === "password_required")) throw error;
        setIdTokenToLink(idToken);
      });
      if (result) startSession(result.data);
    },
  });

  if (!googleSignIn) return null;
  return (
    <>
      <GoogleButton isLoading={isPending} onPress={() => mutate()} />
      {error && (
        <SubmitErrorNotice
          error={error instanceof ApiError ? error : PROVIDER_ERROR}
          onRetry={() => mutate()}
        />
      )}
      {idTokenToLink !== null && (
        <LinkGoogleSheet idToken={idTokenToLink} onClose={() => setIdTokenToLink(null)} />
      )}
    </>
  );
}
