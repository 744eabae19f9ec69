import { act, gps, links, screen, setAppState, tap } from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";

const PIER = { latitude: 47.6, longitude: -122.3 };

async function openFormWithApproximateLocation() {
  gps.isAt(PIER);
  gps.setPrecise(false);
  await (await aJobSite()).openTransferForm();
}

test("if the permission is for an approximate location, the form says that it stores none", async () => {
  await openFormWithApproximateLocation();

  expect(await screen.findByText(/turn on Precise Location/)).toBeOnTheScreen();
});

test("with approximate location Add location opens the settings", async () => {
  await openFormWithApproximateLocation();
  await screen.findByText(/Precise Location/);

  await tap("Add location");

  expect(links.opened).toEqual(["app-settings:"]);
});

test("the form finds where it is once precise location is turned on in the settings", async () => {
  await openFormWithApproximateLocation();
  await screen.findByText(/Precise Location/);

  gps.setPrecise(true);
  await act(async () => setAppState("active"));

  expect(await screen.findByText(/Time and location are stamped/)).toBeOnTheScreen();
});

test("indoors the form says that it has found no location", async () => {
  await (await aJobSite()).openTransferForm();

  expect(await screen.findByText(/Your location has not been found yet/)).toBeOnTheScreen();
});
