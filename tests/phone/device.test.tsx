import { render } from "@testing-library/react-native";

import { DateField } from "@/components/ui/fields/date-field";
import { phoneDevice } from "@/device/phone/phone-device";
import { ServicesContext } from "@/hooks/use-services";

import { contacts, datePicker, disk, permissions, shareSheet, tap } from "./support";

const { files, pickContact, shareFile } = phoneDevice;

describe("files", () => {
  test("a file is still there after the documents folder has moved", async () => {
    await files.writeText("queue/item.json", "saved");

    disk.moveDocuments();

    expect(await files.readText("queue/item.json")).toBe("saved");
  });

  test("a photo that was copied in outlives a purge of the cache", async () => {
    await files.copyIn(disk.addToCache(".jpg", "photo"), "photos/a.jpg");

    disk.purgeCache();

    expect(await files.readText("photos/a.jpg")).toBe("photo");
  });

  test("removing a cached copy that the system has purged is no error", async () => {
    const uri = disk.addToCache(".jpg", "photo");
    disk.purgeCache();

    await expect(phoneDevice.removeCached(uri)).resolves.toBeUndefined();
  });

  test("a write to a full disk fails and leaves the old text", async () => {
    await files.writeText("queue/item.json", "old");
    disk.fillUp();

    await expect(files.writeText("queue/item.json", "new")).rejects.toThrow("ENOSPC");
    expect(await files.readText("queue/item.json")).toBe("old");
  });
});

describe("contacts", () => {
  const ana = { name: "Ana Reyes", emails: ["ana@example.com", "ana@home.example"] };

  test("a picked contact comes with each of their addresses", async () => {
    contacts.willPick(ana);

    expect(await pickContact()).toEqual(ana);
  });

  test("without the permission, picking a contact says how to allow it", async () => {
    contacts.willPick(ana);
    permissions.contacts.refuseWhenAsked();

    await expect(pickContact()).rejects.toThrow("Allow Contacts in Settings");
  });
});

test("a shared CSV reaches the share sheet under its name", async () => {
  const text = "Name\r\nNivel láser";

  await shareFile({ name: "All tools.csv", format: "csv", content: text });

  expect(shareSheet.files).toEqual([{ name: "All tools.csv", mimeType: "text/csv", text }]);
});

test("a shared PDF reaches the share sheet decoded", async () => {
  const text = "%PDF-1.3";

  await shareFile({ name: "Labels.pdf", format: "pdf", content: btoa(text) });

  expect(shareSheet.files).toEqual([{ name: "Labels.pdf", mimeType: "application/pdf", text }]);
});

test("a date chosen late in the evening keeps its calendar day", async () => {
  const onChange = jest.fn();
  render(
    <ServicesContext value={{ device: phoneDevice }}>
      <DateField label="Date" value="2026-03-10" onChange={onChange} />
    </ServicesContext>,
  );

  await tap(/^Date/);
  await datePicker.choose(new Date(2026, 2, 4, 23, 30));

  expect(onChange).toHaveBeenCalledWith("2026-03-04");
});
