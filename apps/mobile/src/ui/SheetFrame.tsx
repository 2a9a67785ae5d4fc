import {
  BottomSheetBackdrop,
  BottomSheetModal,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, radii, spacing } from "@/theme";
import { OpenSheetCountContext } from "./SheetProvider";
import { SheetStateContext } from "./TextInput";
import { useAndroidBack } from "./useAndroidBack";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];

export type DismissalProps = {
  /** Called when the user dismisses the sheet. The caller must then unmount it. */
  onClose: () => void;
  /** False blocks a swipe, a tap outside and going back, for typed text or a running request. */
  isDismissible?: boolean;
  /** Called for Android's back button or VoiceOver's escape while `isDismissible` is false. */
  onBlockedBack?: () => void;
};

type SheetFrameProps = DismissalProps & { isFullHeight?: boolean; children: ReactNode };

/**
 * A bottom sheet without content layout, for a virtualized list. It is open while it is mounted.
 * For anything else use Sheet.
 */
export function SheetFrame({
  onClose,
  isDismissible = true,
  onBlockedBack,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const changeOpenSheetCount = use(OpenSheetCountContext);
  const sheetRef = useRef<BottomSheetModal>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: 280 });
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    changeOpenSheetCount(1);
    return () => {
      Keyboard.dismiss();
      sheet?.dismiss();
      changeOpenSheetCount(-1);
    };
  }, [changeOpenSheetCount]);

  const handleBack = isDismissible ? onClose : () => onBlockedBack?.();
  useAndroidBack(handleBack);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // onDismiss also fires after an unmount, when onClose would close the next sheet.
      onDismiss={() => sheetRef.current && onClose()}
      onChange={(index) => setHasOpened(index >= 0)}
      animationConfigs={animationConfigs}
      stackBehavior="push"
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={isDismissible}
      topInset={insets.top + spacing.md}
      keyboardBlurBehavior="restore"
      // The default merges the sheet's content into one accessibility element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={isDismissible ? DismissingBackdrop : InertBackdrop}
      backgroundComponent={Background}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <SheetStateContext value={hasOpened ? "open" : "opening"}>
        {/* A flattened view would never receive the escape gesture. */}
        <View
          role="dialog"
          collapsable={false}
          onAccessibilityEscape={handleBack}
          style={styles.content}
        >
          {children}
        </View>
      </SheetStateContext>
    </BottomSheetModal>
  );
}

function Backdrop({
  style,
  ...props
}: BottomSheetBackdropProps & { pressBehavior: "close" | "none" }): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={props.pressBehavior === "close"}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel="Close sheet"
      accessibilityHint=""
      style={[style, styles.backdrop]}
    />
  );
}

function DismissingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="close" />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handleIndicator: { width: 40, backgroundColor: colors.border },
  content: { flex: 1 },
}));
