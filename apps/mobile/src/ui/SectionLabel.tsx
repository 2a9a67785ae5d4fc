import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";
import { Text } from "./Text";

type SectionLabelProps = { children: string; style?: StyleProp<TextStyle> };

export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" variant="label" color="textMuted" style={style}>
      {children}
    </Text>
  );
}
