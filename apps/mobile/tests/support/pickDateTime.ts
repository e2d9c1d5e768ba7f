import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { pressControl } from "./renderApp";

/** Opens a field's system picker and confirms date, or else the value that the picker opens with. */
export async function pickDateTime(label, date?) {
  const selectDate = ({ value, onValueChange }) => onValueChange({}, date ?? value);
  if (Platform.OS === "android") {
    jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(selectDate);
    return pressControl(label);
  }
  await pressControl(label);
  act(() => selectDate(screen.UNSAFE_getByType(DateTimePicker).props));
  await pressControl("Done");
}
