import { Portal, PortalProvider } from "@gorhom/portal";
import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from "react";
import { ScrollView } from "react-native";

type ModalProps = { ref: Ref<{ present: () => void; dismiss: () => void }>; children: ReactNode };

/** Renders in a portal as the real modal does, so a sheet that misses a context fails here too. */
function BottomSheetModal({ ref, children }: ModalProps): ReactElement {
  useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: jest.fn() }));
  return <Portal>{children}</Portal>;
}

/** The real sheet opens and closes by layout and animation, which Jest does not have. */
export const bottomSheetMock = {
  ...jest.requireActual<object>("@gorhom/bottom-sheet/mock"),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  useBottomSheetScrollableCreator: (): typeof ScrollView => ScrollView,
};
