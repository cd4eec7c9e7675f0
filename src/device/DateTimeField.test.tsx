import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DateTimeField from "./DateTimeField";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: () => null,
	DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker() {
	if (Platform.OS === "ios") {
		return screen.UNSAFE_getByType(DateTimePicker).props;
	}

	fireEvent.press(screen.getByRole("button", { name: "Remind me at, 18:00" }));
	return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("reports the time chosen in the system's picker", () => {
	const onChange = jest.fn();
	render(
		<DateTimeField
			mode="time"
			label="Remind me at"
			value={new Date("2027-03-01T18:00")}
			onChange={onChange}
		/>,
	);

	openPicker().onValueChange({}, new Date("2027-03-01T07:45"));

	expect(onChange).toHaveBeenCalledWith(new Date("2027-03-01T07:45"));
});
