import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from "@react-native-community/datetimepicker";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { render } from "@testing-library/react-native";
import { getDevelopmentApiUrl } from "@/services/device/apiUrl";
import { AndroidPicker } from "@/services/device/DateTimePicker";
import { createGoogleSignIn } from "@/services/device/googleSignIn";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

it("finds the development API on the host that runs Metro", () => {
  expect(getDevelopmentApiUrl("192.168.1.20:8081")).toBe("http://192.168.1.20:3000");
});

describe("Google sign-in", () => {
  it("is unavailable without a client id", () => {
    expect(createGoogleSignIn({ webClientId: undefined, iosClientId: undefined })).toBeNull();
  });

  it("yields no token when the user cancels", async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: "cancelled", data: null });
    const googleSignIn = createGoogleSignIn({ webClientId: "web-id", iosClientId: "ios-id" });

    expect(await googleSignIn?.requestIdToken()).toBeNull();
  });
});

describe("the Android date and time picker", () => {
  const now = new Date("2027-01-08T12:00:00Z");

  function renderPicker(): { onChange: jest.Mock; onClose: jest.Mock } {
    const handlers = { onChange: jest.fn(), onClose: jest.fn() };
    render(<AndroidPicker value={now} maximumDate={now} {...handlers} />);
    return handlers;
  }

  function getOpenDialog(): AndroidNativeProps | undefined {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }

  function confirmDialog(instant: string): void {
    const date = new Date(instant);
    getOpenDialog()?.onValueChange?.(
      { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
      date,
    );
  }

  it("asks for the time on the chosen date", () => {
    renderPicker();

    confirmDialog("2027-01-05T12:00:00Z");

    expect(getOpenDialog()).toMatchObject({
      mode: "time",
      value: new Date("2027-01-05T12:00:00Z"),
    });
  });

  it("limits a time in the future to maximumDate", () => {
    const { onChange } = renderPicker();

    confirmDialog("2027-01-08T12:00:00Z");
    confirmDialog("2027-01-08T18:00:00Z");

    expect(onChange.mock.calls).toEqual([[now]]);
  });

  it("closes without a change when the time dialog is dismissed", () => {
    const { onChange, onClose } = renderPicker();
    confirmDialog("2027-01-05T12:00:00Z");

    getOpenDialog()?.onDismiss?.();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
});
