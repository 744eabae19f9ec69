import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState, type ReactNode } from "react";
import { Modal } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { Sheet } from "@/components/ui/sheets/sheet";

const FRAME_MS = 20;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

function wrapper({ children }: { children: ReactNode }) {
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

function playFrames(afterEachFrame = () => {}) {
  for (let frame = 0; frame < 30; frame += 1) {
    act(() => jest.advanceTimersByTime(FRAME_MS));
    afterEachFrame();
  }
}

function openTitles() {
  return screen
    .queryAllByRole("heading")
    .map((heading) => heading.props.children)
    .join(" and ");
}

function openProjectPicker(onCreate = jest.fn()) {
  const options = ["Café Mill", "Harbor Clinic"].map((label) => ({ value: label, label }));
  render(
    <PickerSheet
      visible
      title="Project"
      options={options}
      onSelect={jest.fn()}
      onCreate={onCreate}
      onClose={jest.fn()}
    />,
    { wrapper },
  );
  playFrames();
}

/** Shows the sheet on one screen, and then opens another screen over that one. */
function leaveScreenOf(sheet: ReactNode) {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef<{ First: undefined; Next: undefined }>();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First">{() => sheet}</Stack.Screen>
        <Stack.Screen name="Next">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
  playFrames();
  expect(openTitles()).not.toBe("");
  act(() => navigation.navigate("Next"));
  playFrames();
  return navigation;
}

/** A modal shows even if its screen is covered, so this counts those too. */
const shownModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

function search(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search"), text);
}

test("a sheet opens only after the one before it has gone", () => {
  const sheets = (open: string) => (
    <>
      <Sheet visible={open === "Second"} title="Second" onClose={jest.fn()} />
      <Sheet visible={open === "First"} title="First" onClose={jest.fn()} />
    </>
  );
  render(sheets("First"), { wrapper });
  playFrames();
  const seen = new Set<string>();

  screen.rerender(sheets("Second"));
  playFrames(() => seen.add(openTitles()));

  expect([...seen]).toEqual(["First", "", "Second"]);
});

test("a closing sheet keeps its last words", () => {
  render(<Sheet visible title="Remove Ana?" onClose={jest.fn()} />, { wrapper });
  playFrames();

  screen.rerender(<Sheet visible={false} title="Remove ?" onClose={jest.fn()} />);

  expect(openTitles()).toBe("Remove Ana?");
});

test("a menu's action runs once, after the menu has gone", () => {
  const openWhenRun: string[] = [];
  function Menu() {
    const [visible, setVisible] = useState(true);
    const retire = {
      label: "Retire",
      icon: "archive",
      onPress: () => openWhenRun.push(openTitles()),
    } as const;
    return (
      <MenuSheet
        visible={visible}
        title="Drill"
        actions={[retire]}
        onClose={() => setVisible(false)}
      />
    );
  }
  render(<Menu />, { wrapper });
  playFrames();

  fireEvent.press(screen.getByText("Retire"));
  playFrames();

  expect(openWhenRun).toEqual([""]);
});

test("a confirmation can't be dismissed while it is being carried out", () => {
  const onClose = jest.fn();
  render(
    <ConfirmSheet
      visible
      loading
      title="Retire?"
      confirmLabel="Retire"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
    { wrapper },
  );
  playFrames();

  fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));

  expect(onClose).not.toHaveBeenCalled();
});

test("Android's back button closes a sheet", () => {
  const onClosed = jest.fn();
  function Details() {
    const [visible, setVisible] = useState(true);
    return (
      <Sheet
        visible={visible}
        title="Details"
        onClose={() => setVisible(false)}
        onClosed={onClosed}
      />
    );
  }
  render(<Details />, { wrapper });
  playFrames();

  fireEvent(screen.getByRole("heading"), "requestClose");
  playFrames();

  expect(openTitles()).toBe("");
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test("a sheet that is closed under another stays until that one has gone", () => {
  const gone: string[] = [];
  const sheets = (visible: boolean) => (
    <Sheet visible={visible} title="Dates" onClose={jest.fn()} onClosed={() => gone.push("Dates")}>
      <Sheet visible title="From" onClose={jest.fn()} onClosed={() => gone.push("From")} />
    </Sheet>
  );
  render(sheets(true), { wrapper });
  playFrames();
  const seen = new Set<string>();

  screen.rerender(sheets(false));
  playFrames(() => seen.add(openTitles()));

  expect([...seen]).toEqual(["Dates and From", "Dates", ""]);
  expect(gone).toEqual(["From", "Dates"]);
});

test("a sheet that is removed while open doesn't hold up the next", () => {
  render(<Sheet key="first" visible title="First" onClose={jest.fn()} />, { wrapper });
  playFrames();

  screen.rerender(<Sheet key="second" visible title="Second" onClose={jest.fn()} />);
  playFrames();

  expect(openTitles()).toBe("Second");
});

test("a sheet closes when its screen is left", () => {
  const onClose = jest.fn();

  leaveScreenOf(<Sheet visible title="Rename" onClose={onClose} />);

  expect(shownModals()).toHaveLength(0);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet that is saving when its screen is left shows again on that screen", () => {
  const onClose = jest.fn();
  const navigation = leaveScreenOf(<Sheet visible loading title="Rename" onClose={onClose} />);
  expect(shownModals()).toHaveLength(0);

  act(() => navigation.goBack());
  playFrames();

  expect(onClose).not.toHaveBeenCalled();
  expect(openTitles()).toBe("Rename");
});

test("a picker's search ignores case, accents and the order of words", () => {
  openProjectPicker();

  search("MILL cafe");

  expect(screen.getByRole("radio")).toHaveTextContent(/Café Mill/);
});

test("a picker creates the name that was typed, without its outer spaces", () => {
  const onCreate = jest.fn();
  openProjectPicker(onCreate);

  search(" Main yard ");
  fireEvent.press(screen.getByText("Create “Main yard”"));

  expect(onCreate).toHaveBeenCalledWith("Main yard");
});

test("a picker doesn't offer to create a name that it already has", () => {
  openProjectPicker();

  search("harbor clinic");

  expect(screen.queryByText(/^Create/)).toBeNull();
});
