import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { getMeOptions } from "@/api/generated/@tanstack/react-query.gen";
import { updateSessionUser } from "./session";

/** Brings in profile changes made on another device. */
export function useSyncCurrentUser(): void {
  // The session already stores the user, and gcTime keeps a second copy out of the offline cache.
  const { data: user } = useQuery({ ...getMeOptions(), gcTime: 0 });
  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);
}
