import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { signOut, useCurrentUser } from "@/features/auth/session";
import { ConfirmSheet } from "@/ui/ConfirmSheet";
import { FullBleed } from "@/ui/FullBleed";
import { Header } from "@/ui/Header";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { EditProfileSheet } from "./EditProfileSheet";
import { ProfilePanel } from "./ProfilePanel";

export function AccountScreen(): ReactElement {
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<"editProfile" | "signOut" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen header={<Header largeTitle="Account" />}>
      <ScrollContent>
        <ProfilePanel user={user} />
        <FullBleed>
          <ListRow
            icon={Pencil}
            title="Edit name and username"
            hasChevron
            requiresConnection
            onPress={() => setOpenSheet("editProfile")}
          />
          <ListRow
            icon={Info}
            title="About Laurel"
            hasChevron
            onPress={() => router.push("/about")}
          />
          <ListRow icon={LogOut} title="Sign out" onPress={() => setOpenSheet("signOut")} />
          <ListRow
            icon={Trash}
            title="Delete my account and data"
            isDestructive
            hasChevron
            onPress={() => router.push("/delete-account")}
          />
        </FullBleed>
      </ScrollContent>
      {openSheet === "editProfile" && <EditProfileSheet user={user} onClose={closeSheet} />}
      {openSheet === "signOut" && (
        <ConfirmSheet
          title="Sign out?"
          message="Your competitions stay in your account. The copies kept on this phone for offline reading are removed."
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          requiresConnection={false}
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
