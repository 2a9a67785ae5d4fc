import Constants from "expo-constants";
import Braces from "lucide-react-native/icons/braces";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Wordmark } from "@/features/auth/Wordmark";
import { spacing } from "@/theme";
import { Header } from "@/ui/Header";
import { Panel } from "@/ui/Panel";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { Text } from "@/ui/Text";
import { Fact } from "./Fact";

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<Header title="About" />}>
      <ScrollContent contentStyle={styles.content}>
        <Panel contentStyle={styles.panel}>
          <Wordmark />
        </Panel>
        <Fact icon={MegaphoneOff} title="No ads" description="Laurel shows no advertising." />
        <Fact
          icon={ShieldCheck}
          title="Your data is never sold"
          description="It is encrypted in transit, and you can have it deleted at any time."
        />
        <Fact
          icon={Scale}
          title="Published rating systems"
          description="Elo is by Arpad Elo. Glicko-1 and Glicko-2 are by Mark Glickman."
        />
        <Fact
          icon={Braces}
          title="For developers"
          description="API plans are available on the website."
        />
        <Text variant="meta" color="textMuted" align="center" style={styles.version}>
          Version {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  panel: { paddingBottom: spacing.xl },
  version: { marginTop: "auto" },
});
