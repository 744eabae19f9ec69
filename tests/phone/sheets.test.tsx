import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState, type ReactNode } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { Sheet } from "@/components/ui/sheets/sheet";

const FRAME_MS = 20;

beforeEach(() => jest.useFakeTimers());

// A sheet that was unmounted must finish closing, or the next one would wait for it.
afterEach(() => {
  playFrames();
  jest.useRealTimers();
});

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
